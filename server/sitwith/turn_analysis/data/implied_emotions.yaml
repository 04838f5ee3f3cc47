# Topic or concept: the emotion families that a client who speaks of it may feel without naming them.
death: grief, sadness, fear
belongings: grief
illness: fear
money: fear, shame
unemployment: shame, hurt, fear
failing: shame, guilt, fear
being_exposed: shame, fear
avoiding: fear, shame
concealing: shame, fear, loneliness, guilt
checking: fear
ruminating: fear, exhaustion
perfection: fear, overwhelm
overload: overwhelm, exhaustion
resting: relief, exhaustion
sleep: exhaustion
caring: overwhelm, exhaustion
burdening: guilt, shame
pleasing: fear, anger
conflict: anger, guilt, shame
criticism: hurt, shame, anger
pressure_from_others: anger, helplessness, overwhelm
recognition: hurt
being_heard: hurt, loneliness, anger
solitude: loneliness
belonging: loneliness
being_left: hurt, grief, fear
closeness: loneliness
identity: confusion
purpose: hopelessness, confusion
futility: hopelessness, anger, helplessness
low_energy: exhaustion, numbness, sadness
control: helplessness
ambivalence: confusion
danger: fear
body: fear
feeling_nothing: numbness
fairness: anger, hurt, guilt
trust: mistrust, hurt
weakness: shame
pleasure: joy
success: pride, hope, relief
suddenness: surprise
not_knowing: confusion
