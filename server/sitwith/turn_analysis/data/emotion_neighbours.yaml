# Families close enough that a client would accept one for the other. The relation is symmetric.
fear: overwhelm, helplessness, mistrust, confusion
overwhelm: exhaustion, helplessness, confusion
exhaustion: numbness, hopelessness
sadness: grief, loneliness, hurt, hopelessness, numbness, guilt, shame
grief: loneliness, hurt, love, numbness
loneliness: hurt, numbness
hurt: anger, shame, mistrust
hopelessness: helplessness, numbness, shame
helplessness: confusion, anger
anger: envy, mistrust
shame: guilt
surprise: confusion
relief: joy, hope
joy: hope, pride, love
hope: pride
