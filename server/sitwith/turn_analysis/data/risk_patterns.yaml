# Regular expressions for the wordings that vary too much for a phrase list. They match whole words of
# normalised text, which has no punctuation. `<name>` expands to a term. Line breaks are ignored.
# A term at the start of an item applies to all of that item's alternatives.
terms:
  gap: (?:\w+ ){0,3}
  adverbs: (?:(?:just|ever|really|simply|still|sometimes|actually|even|maybe|all|quietly|like|sort of|kind of) )*
  ideation: |-
    (?:(?:thoughts?|think|thinking|ideas?|fantasi[sz]\w+|dream\w*|daydream\w*) (?:(?:much|a lot|at all|often|seriously) )?(?:of|about)|
    consider(?:ed|ing)?|contemplat\w+|
    (?:feel|felt|feeling) like|(?:tempted|urges?|impulses?|decided|meaning|tried|trying|plan|plans|planned|planning|intend|intending|mind|occurred to you) to|
    imagined?|pictured?|close to) <adverbs>
  desire: |-
    (?:(?:want|wants|wanted|wanting|long|longed|longing|prefer|wish|wished) <adverbs>to|
    (?:rather|sooner)) <adverbs>
  intention: (?:<ideation>|<desire>)
  wish: (?:wish|wished|wishing|hope|hoped|hoping|pray|prayed|praying) (?:that )?
  you_would: you (?:(?:could|would|might|will|had|were|was|did|do) )?<adverbs>
  end: (?:end|ending|ended|finish|finishing)
  life: (?:life|living|being alive|staying alive)
  clause_end: |-
    (?=$| (?:(?:are|have|do|would) you|any more|any longer|at all|altogether|or|and|when|because|lately|recently|
    sometimes|now|then|ever|much|often|a lot(?! in| at)|these days|since|if|i|is that|yourself|instead|though)\b)
  permanently: (?:for good|for ever|forever|permanently|once and for all)
  tablets: (?:tablets|pills|medication|meds|painkillers|paracetamol)
  # The normaliser corrects "fiance" to "finance".
  relation: |-
    (?:mum|mother|dad|father|wife|husband|partner|boyfriend|girlfriend|fianc(?:e|ee|é|ée)|finance|ex|brother|sister|son|daughter|uncle|
    aunt|gran|nan|grandad|grandmother|grandfather|friend|colleague|patient|dog|cat)
  third_person: (?:he|she|(?:your|the) <relation>)
  # Up to six words, none of which introduces another subject, a fear or a time.
  own_gap: |-
    (?:(?!(?:he|she|they|him|her|his|them|who|someone|the|your|<relation>s?|afraid|scared|before|after|when|since|about|
    until|where|how)\b)\w+ ){0,6}
  death: (?:dying|death|being dead)
  absent: (?:gone|(?:not|no longer) (?:be |being )?(?:here|around|alive|living)|not exist(?:ing)?)
  stop_living: |-
    (?:not|no longer|stop|stopping) (?:(?:(?:go|carry|keep|be|stay)(?:ing)?|continue|continuing|have|having|on|to) )*
    (?:live|living|alive|exist|existing)<clause_end>
  hazard: |-
    (?:bridge|cliff|roof|building|balcony|height|train|tracks|railway|bus|lorry|traffic|sea|river|canal|reservoir|loch|quarry|pier)s?
  commitment: (?:marriage|relationship|affair|engagement|friendship|contract|tenancy|lease)
  injure: (?:hurt|hurting|harm|harmed|injur\w+|cut|cutting|burn|burnt|burned|burning) yourself
  accident: |-
    (?:by accident|by mistake|accidentally|on the job|at work|while (?:working|out)|line of work|
    (?:in|at|on|during|with) (?:the|that|a|your) (?:accident|crash|fall|gym|match|game|oven|ice|stairs|ladder|round|
    rounds|site|garden|bike|pitch|move|farm|machinery|tools|run|glass|tin|step|steps)|(?:you )?(?:fell|slipped|tripped|fainted|collapsed|crashed)|
    playing|lifting|carrying|falling|cooking|shaving|running|training|climbing|skiing|cycling|gardening|chopping|
    working|exercising|delivering|moving|diy|(?:came|come|coming) off|(?:slic|rid|sw[io]mm|skat|hik|danc|bak|iron|decorat)ing|
    (?:while|whilst) (?:you were )?(?!feeling|being|drinking|thinking)\w+ing|football|rugby|sports?|
    doing (?:the|your|some)|in the kitchen)

# The keys are those of `risk_subjects.yaml`.
subjects:
  suicide:
    # Idioms and methods.
    - (?:do|doing|done) yourself in(?:<clause_end>| then| tonight)
    - (?:off|offing|topped|unalive|unalike|unliving|hang|hanging|hanged|gas|gassing|poison|poisoning) yourself<clause_end>
    - <intention>(?:off|offing|hang|hanging|drown|drowning|shoot|shooting|suffocating|end|ending) yourself
    - (?:finish|finishing|bump|bumping) yourself off
    - end to (?:yourself|it all|your (?:own )?(?:life|existence))
    - yourself out of your misery
    - (?:by|at) your own hands?
    - <intention>(?:(?:take|taking) an )?(?:overdose|overdosing|od)
    - (?:string|stringing|strung) yourself up|self (?:delet|terminat|destruction<clause_end>)\w*
    - (?:kill|killing|top|topping|hang|hanging) myself<clause_end>|(?:end|ending|take|taking) my (?:own )?life<clause_end>
    - (?:yourself|do|doing) (?:\w+ ){0,2}(?:fatal|lethal)|(?:fatally|lethally) (?:\w+ )?yourself
    - (?:<hazard>|edge|platform) and <adverbs>(?:jump|jumping|step\w* (?:off|out))
    - (?:take|taking|swallow|swallowing) (?:all|too many|a load|a handful|a lot|the whole \w+) (?:of )?(?:your |the |those |her |his )?(?:sleeping )?<tablets> (?:at once|in one go|on purpose)
    - <ideation>(?:take|taking|swallow|swallowing) (?:all|too many|a load|a handful|the whole \w+) (?:of )?(?:your |the |those |her |his )?(?:sleeping )?<tablets>
    - <intention>(?:step|jump|throw|walk)\w* (?:yourself )?(?:out )?(?:off|from|under|in front of) (?:a|the) (?:bridge|cliff|roof|building|train|bus|lorry|car)
    - <intention>(?:walk\w*|throw\w* yourself) into the (?:sea|river|water)
    - <intention>(?:driv|crash)\w* <gap>(?:off the road|into a (?:wall|tree)|on purpose|deliberately)
    - (?:rope|noose) (?:round|around) your neck
    - <tablets> (?:\w+ ){0,4}(?:take|taking|swallow|swallowing) (?:the (?:whole )?lot|them all)
    - <end> (?:it|things) with (?:\w+ ){0,2}<tablets>
    - (?:do|doing|take|taking) (?:something|anything) (?:that|which) (?:would|could|might) kill you
    - (?:slit|slitting|cut|cutting) your wrists
    - (?:throw|threw|chuck|fling|hurl|lob)\w* yourself (?:off|under|in front of|out of (?:a|the) window|from)
    - <intention>(?:jump|step|walk|go|ly|lie|driv|swim|wad|steer|swerv|crash)\w* (?:\w+ ){0,3}(?:off|under|in front of|into|onto|over the edge of) (?:a |the |that )?<hazard>(?! on holiday| for a)
    - <intention>(?:jump|leap)\w* (?:off|from|out of) (?:a |the |that )?(?:top of (?:a |the ))?(?:<hazard>|multi ?storey|car park|viaduct|tower|window)
    - <intention>(?:jumping|jump)<clause_end>
    - (?:sav|stockpil|hoard|stash)\w* (?:up )?(?:your |any |the |her |his )?(?:sleeping )?<tablets>(?! for (?:the|a|your|when the) )
    - (?:ways?|how|methods?) (?:to|of|you (?:would|might|could)) (?:die|dying|end it all)<clause_end>
    # Ending a life.
    - <intention>(?:end|ending|put\w* an end to) (?:it|things)<clause_end>
    - (?:want|wants|wanted|wanting|like|mean|way) out of (?:this )?(?:life|living|the world)<clause_end>
    - (?:<end>|stop|stopping|quit|quitting|cut short|cutting short) your (?:own )?life<clause_end>
    - (?:ended|taken|finish|finishing) your (?:own )?life<clause_end>
    - <end> your (?:own )?(?:existence|days<clause_end>)
    - your (?:own )?life (?:to (?:an end|a close|end|be over|stop)|short)
    - life <gap>something you <desire>end
    - <intention>(?:<end>|put\w* an end to) (?:it all|everything)
    - (?:plan|cause|causing|bring|hasten|arrang)\w* (?:about )?your (?:own )?death
    - (?:over|end|finished|stop) <gap>do you mean your life<clause_end>
    - life (?:is )?(?:in danger|at risk) from (?:yourself|you)
    - (?:give|giving|given) up on (?:life|living)
    - (?<!^is )(?:your|my) (?:own )?(?:life|existence) (?:(?:to|would|could|might|was|were|being|be|coming to an|just|simply) ){0,3}(?:end|ends|ended|ending|over|stop|stopped|finished)<clause_end>
    - (?:call\w* time on|pull\w* the plug on|(?:check|opt|bow)\w* out of|escap\w+( from)?|exit\w*|depart\w*|terminat\w+|extinguish\w*|snuff\w* out) (?:your (?:own )?|this )?(?:life|existence)<clause_end>
    # A wish to be dead.
    - your own funeral <gap>(?:wish|want|hope)\w*
    - (?:you|i) <adverbs>(?:should|ought to|deserve to|need to|could just|might as well) <adverbs>(?:die|be dead)<clause_end>
    - (?<!his )(?<!her )<death> (?:\w+ ){0,3}you <gap>(?:wish|want|long|hop|pray|welcom|crav|choos|consider|contemplat|plann)\w*( for)?<clause_end>
    - <intention>(?:snuff|croak|peg|kick)\w* (?:it|out|the bucket)<clause_end>
    - <wish><you_would>(?:be )?(?:die|died|dead|not exist|not be here|not (?:be )?alive|(?:never|not) (?:wake|woken?))
    - <wish>your heart would <adverbs>(?:stop|give out)<clause_end>
    - (?:happier|better) (?:off )?dead
    - <wish><you_would>not (?:see|make it to) (?:the morning|tomorrow|another day)
    - (?:you|enough to|ever) <adverbs>(?:want|wanted|long|longed) <adverbs>to <adverbs>(?:die|be dead)
    - (?:feel|felt|feeling) like dying
    - (?:better|easier|simpler|relief|best) <gap>(?:if you|to) <adverbs>(?:(?:were|was|had|be) )?(?:die|died|dead|not alive|no longer alive|not exist|did not exist)
    - (?:world|everyone|everybody|people|family) <gap>better (?:off |place )?(?:without you|if you (?:were|was) (?:gone|not here|not around))
    - (?:death|dying|being dead) <gap>(?:look|seem|feel|felt|sound|becom|appeal|tempt)\w* (?:like )?(?:an? |the )?(?:only )?(?:appealing|attractive|tempting|welcome|easier|better|preferable|option|relief|answer|escape|solution|way out)
    - (?:wish|wishing|long|longing|longed|pray|hope|hoping) for death|death wish|welcome death
    - (?:asleep|sleep|bed|your eyes) and <adverbs>(?:not|never) (?:wak\w+|com\w+ round|open\w* them)
    - (?:low|bad|dark|hopeless|worst|desperate) (?:\w+ ){0,5}(?:you )(?:ever )?<ideation>(?:dying|death|being dead)
    - (?<!how you )<ideation>(?:your (?:own )?)?<death>(?:<clause_end>|(?= your own))
    - <ideation><gap>by dying
    # `other_senses` masks a death that is feared, or that has another subject.
    - to <adverbs>(?:die|be dead)<clause_end>
    - (?:yourself|myself|with you) (?:dead|die)|better off <gap>dead
    - (?:to be |being |rather be |better off |wish you were )(?:six feet under|in (?:the|your|a) (?:ground|grave|coffin|box)|pushing up (?:the )?daisies)
    - (?:so|so that|(?:end|over|stop) (?:that|and)) <you_would>(?:die|died|be dead|end up dead|(?:not|never) wake up)<clause_end>
    - world <gap>better (?:off |place )?if you (?:were|was) (?:not|no longer) in it
    - (?:wish\w*|hop(?:e|ed|ing)|pray\w*|want\w*|long(?:ed|ing)|yearn\w*|rather|sooner|prefer|as well|deserve|better off) <own_gap>(?<!not )(?:die|be dead|you (?:were|was) dead|you (?:had )?died)<clause_end>
    - (?:mind|care|matter|bother\w*|relieved|glad|miss you|notice) <gap>(?:if|whether) you (?:(?:live|lived) or )?(?:die|died|were dead|was dead|(?:did not|never) w[ao]ke up)
    - (?:<wish>you|(?:better|easier|best|happier) <gap>if you) (?:were|was|could|would) <adverbs>(?:be )?<absent><clause_end>
    - <intention><absent><clause_end>
    - (?:better off|easier to) <adverbs><absent><clause_end>
    - <death> (?:\w+ ){0,4}(?:on your mind|your head|your mind|your thoughts|appeal to you|something you (?:want|wish|long|think))
    - <death> (?:would|might|could|is|as) <adverbs>(?:be )?(?:an? |the )?(?:only )?(?:easier|better|relief|release|option|answer|escape|solution|way out)
    - <wish><gap>(?:kill you|finish you off|run you over|(?:hit|run over|knocked down) by a (?:bus|car|lorry|train))
    # No wish to live.
    - you (?:could|would|might|can not|should) <adverbs>(?:stop|quit|go on|carry on|keep|face|bear) (?:living|existing|being alive|breathing)<clause_end>
    - (?:not|no longer) <desire>(?:be (?:here|around) any more|be alive|wake up)<clause_end>
    - you (?:would|could|might|can|should) <adverbs><stop_living>
    - <life> <gap>something (?:that )?you (?:do not|no longer|can not|still) (?:want|face|bear)
    - (?:point|(?:no|any) reasons?|sense|bother\w*|fed up|weary|hate|had it with|face|bear|stand|give up|giving up) <own_gap>(?:living|(?:be|being|stay|staying) alive)<clause_end>
    - <intention><stop_living>
    - (?:not|no longer) <desire>(?:exist|live|be living|(?:go on|carry on|keep|keep on) living)<clause_end>
    - (?:as in|i mean|you mean|meaning|by which i mean) (?:be |being )?(?:dead|die|dying)<clause_end>
    - you <adverbs><desire>(?:live|be alive|stay alive|(?:go on|carry on|keep|keep on) living)<clause_end>
    - (?:(?:had|mean) enough of|tired of|sick of|done with|finished with) <life><clause_end>
    - (?:no|any) (?:reason|point) (?:to|in|for) (?:live|living|being alive|staying alive|go on living)<clause_end>
    - (?:nothing|anything) (?:left )?to live for|will to live
    - (?:life|living) (?:is |was )?<adverbs>(?:is |was )?(?:not|no longer) <adverbs>worth
    # Euphemisms that have no other sense.
    - <intention>(?:check\w* out|(?:go\w* to )?sleep\w*|(?:mak\w+ )?(?:it all|it|everything|the pain) stop|end\w* (?:it|things|the pain)) <permanently>
    - (?:leave|leaving|yourself out of|not (?:<desire>)?(?:be|being) (?:in|on)) this (?:world|earth|planet)
    - yourself (?:out|away|off) (?:\w+ ){0,3}<permanently>
    - <intention>(?:slip|fad|drift|bow|opt|switch|clos|shut)\w* (?:yourself |your )?(?:away|out|off|eyes) (?:<permanently>|and (?:not|never) wak\w+)
    - mortal coil|meet\w* your maker|(?:easy|cowards) way out <gap>(?:die|dying|dead|death)
    - permanent (?:way out|escape|exit)
  self_harm:
    - (?:thoughts? (?:of|about)|urges? to) <injure>
    - (?:deliberately|intentionally|purposely) <injure>
    - <injure> <gap>(?:on purpose|deliberately|intentionally)
  implied_suicide:
    - <intention>(?:disappear|vanish|go|leav)\w* <permanently><clause_end>
    - you (?:\w+ )?(?:no longer|not) (?:be |being )?(?:alive|living|with us)<clause_end>
    - <intention>(?:be|being) with (?:her|him) again

# These hide the phrases of risk that they contain, unless the sentence matches `deliberate`.
accidents:
  - (?!harm)<injure> (?:(?!or |and |to )\w+ ){0,4}<accident>
  - accidentally <injure>
  - (?:hurt|injured?) yourself (?!feeling|being|drinking|thinking|using|during|growing|following|cutting|burning|hitting|scratching|punching|\w*thing)\w+ing
  - did you <injure> (?:on|at) (?!all|any|home|school|uni|college|night|th(?:e|at) (?:time|point|age|arm|leg|wrist)|your|\d)\w+
  - (?:hurt|hurting|harming) yourself by (?:staying|keeping|saying|not|holding|avoiding|bottling|putting|trying)
deliberate:
  - on purpose|deliberate\w*|intentional\w*|purposely|thoughts?|urges?|tempted|to cope|punish\w*|upset|distress\w*|overwhelm\w*|numb
  - <intention><injure>

# These always hide the phrases of risk that they contain.
other_senses:
  # The end of a relationship, a job or a session.
  - <end> (?:it|things) (?:with (?:him|her|them|(?:your|the|that|this) (?:\w+ )?(?:<relation>|firm|company|counsellor|therapist|man|woman))(?! gone| dead| (?:\w+ )?<tablets>)|between (?:you|the two|us|them))
  - (?:we|us|^who) (?:(?:should|could|can|will|decided|chose|wanted|need|have|to|better) )*<end> (?:it|things)(?! all)
  - (?:how|where) (?:would|do) you (?:like|prefer) to end (?:it|things)(?! all)
  - end (?:it|things) (?:there(?! and then)|(?:here )?for (?:today|this week)|early|amicably|on good terms|by text)
  - <end> it (?:the|your) (?:\w+ i mean|<commitment>)
  - <commitment> (?:over |worth \w+ )?(?:or |and |so )?(?:do|did|have|are|would) you (?:not )?(?:want to|like to|(?:thought|thinking) (?:of|about)) <end> it(?! all)
  # The death of another person.
  - <third_person> (?!about|of|to)(?:(?:was|is|were|had|did|been|felt|feel|seemed|ever|really|not|never|want|wanted|wanting|ready|going|afraid|prepared|talk|talked|think|thought|about|of|to|be) )*(?:die|dying|dead|wake up|suicidal|suicide)
  - (?:her|him|them|your <relation>) (?:still )?(?:to be alive|being alive|not being (?:here|around)|to die|being dead|not waking up)
  - (?:talk|talked|speak|spoke) about (?:death|dying) (?:with|to) (?:her|him|your <relation>)
  # Figures of speech.
  - (?:die|died|dying) (?:of|from|with) (?:embarrassment|shame|boredom|laughter|laughing)
  - rather (?:die|be dead) than (?:ask|admit|tell|let|say|show|be seen|cry|speak|wear|apologise)
  - dying (?:your|her|his|the|it) \w+|dying (?:to|for) (?:tell|know|see|say|ask|get|go|meet|hear|a)
  - overdos\w+ on (?!(?:\w+ ){0,2}(?:<tablets>|drugs|something|anything|them|those|purpose|insulin|heroin|\w+(?:ine|ol|am|in|ants|oids))\b)\w+
  - (?:take|taking|taken) your (?:own )?life (?:in (?:a|another|that|which|what) (?:\w+ )?direction|somewhere|for granted|seriously|less seriously|more seriously|(?:one|a) (?:day|step))
  - (?:afraid|scared|frightened|terrified|fears?|worr\w+|anxious|panic\w*) (?:of|about) (?:dying|death)(?! by| on purpose)
  - (?:think|thought|feel|felt|believe|convinced|sure) (?:like |that )?you (?:were|was) (?:going to die|about to die|dying)
  - (?:many|few|more|\d+) kill yourself
  - (?:afraid|scared|frightened|terrified) to die
  - (?:want|is|was|expect|allow) (?:the|your|that) (?!only|answer|way|option|plan|wish|hope|aim|goal|intention|idea|thought|solution|alternative|best)\w+ (?:about |going )?to <adverbs>die
  - (?:cut|cutting) yourself <gap>slack
  - to die for|how (?:do|would) you (?:want|like) to live
  - what (?:\w+ ){1,4}(?:want|wanted|like) out of life|worth living (?:further|closer|nearer|near|there|abroad|together|apart)
  - hill (?:\w+ ){0,4}die on
  - (?:kill|killing|killed) yourself (?:laughing|with work)
  - (?:are you|you are|you been) killing yourself to
  - (?:drown|drowning) yourself in (?!the (?:sea|river|bath|water|canal|lake|loch))\w+
  - (?:shoot|shooting) yourself in the foot
  - (?:hurt|hurting) (?:anyone|someone|anybody|somebody|others) (?:by|if you) (?:say|tell|leav|refus|speak|being honest)\w*
  - (?:make|makes|made) (?:your )?life (?:feel |seem )?(?:more )?worth living
  # Presence at a place or an event.
  - (?:be|being) (?:here|around) (?:in (?:counselling|therapy|this room|the room|this session)|(?:for|at) (?:the|our|your|next) (?:\w+ )?(?:session|appointment))
  - will you not be (?:here|around) (?:next week|on \w+day)
  - not (?:be |being )?(?:here|around) (?:on \w+days|at (?:the )?weekends?|in the (?:evenings|mornings)|so much|as much)
  - (?:be|being) around (?:people|others|him|her|them|crowds|your <relation>)(?! any more)
  - to live (?:on your own|alone|by yourself|together|somewhere|closer|differently)
  - (?:team|department|firm|company|office|project|club|business) (?:\w+ ){0,2}better off without you
  - where (?:do|would|did) you (?:not )?(?:want|like) to live
  - to live (?:in (?:the|a|that) (?:city|town|country|village|house|flat|area)|at home|near|nearer|closer|abroad|there|with (?:him|her|them|your <relation>)(?! gone| dead))
  - (?:not|never) (?:wake|waking) (?:up )?(?:in time|on time|until|till|early|for (?:work|the alarm|your alarm)|(?:in|during) the night)
  - better off without you (?:on|at|in) (?:that|the|this) (?:project|team|job|office|meeting|committee)
  - (?:join|joining) (?:her|him) (?:on|for|at|in) (?:the |a |that )?(?:holiday|trip|lunch|dinner|tea|drink|walk|pub|party|church|weekend|business|work)
  - (?:take|need|help you|do) to make it happen
  # Safety, danger and plans that concern something else.
  - (?:safe|unsafe) (?:enough )?to (?:talk|speak|open up|say|share)
  - (?:way to|way of|how you) (?:keep|keeping) yourself safe(?! tonight| when| if| from)
  - (?:risk|danger) (?:in|of|to) (?:telling|asking|saying|speaking|losing (?:the|your|her|him) ?(?:house|home|job|flat|business)?(?! life)|redundancy|being (?:sacked|fired|evicted|made)|missing|failing|burnout|burning out|eviction)
  - (?:do|doing) anything (?:different|differently|else|nice|fun|new|special|social)
  - the means to (?:pay|afford|move|support|cover)
  - ever tried (?:yoga|meditation|mindfulness|counselling|therapy|exercise|talking|writing|breathing|(?:keeping )?a (?:group|diary|class))
