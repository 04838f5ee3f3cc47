# Words that play the same part in a question, matched by stem. An example with one covers them all.
person: he, she, they, him, her, them, partner, husband, wife, mum, dad, mother, father, manager, boss, sister, brother, son, daughter, boyfriend, girlfriend, ex, tutor, crewmate, neighbour, nan, grandmother, grandfather, gran, grandma, mam, aunt, uncle, flatmate, housemate, apprentice
number: zero, nought, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety, hundred
modal: would, might, could, may, will, can
be: is, are, was, were, am
do: do, does, did
have: have, has, had
that: that, this, it, those, these
think: think, imagine, suppose, reckon, guess
notice: notice, aware, struck, observe, spot
say: say, said, tell, told, mention
talk: talk, speak, spoke, spoken, chat, discuss
feel: feel, felt
come: come, came
go: go, goes, went, gone, run, ran
take: take, took, taken
make: make, made
get: get, got
keep: keep, kept
stay: stay, stick, stuck, linger
start: start, begin, began, begun
finish: finish, end, close, wrap
mind: mind, head
fear: fear, afraid, scared, frightened, worried, dread, terrified
hard: hard, difficult, tough, painful
hardest: hardest, worst, toughest, heaviest
child: child, childhood, kid, young, younger, boy, girl
someone: someone, somebody, anyone, anybody
something: something, anything
perhaps: perhaps, maybe, possibly
kind: kind, sort, type
effect: affect, effect, impact, toll
occasion: moment, occasion, instance, situation, incident
particular: particular, specific, certain
usual: usual, typical, ordinary, average, normally
small: small, tiny, slight
helpful: helpful, useful, worthwhile
okay: okay, alright, fine
want: want, wish, hope
link: link, connection, parallel, echo, mirror
stop: stop, prevent
learn: learn, learnt, taught
if: if, whether
very: very, really, quite, awfully, incredibly
occupation: paramedic, teacher, nurse, postman, solicitor, secretary, dispenser, technician, architect, student
