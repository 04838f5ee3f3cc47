# Standard form: contractions without an apostrophe, text-speak and common misspellings.
# Forms that are also ordinary words ("ill", "well", "were", "id") are left as they are.
i am: im
i have: ive
you are: youre
you have: youve
you will: youll
you would: youd
we have: weve
they are: theyre
they have: theyve
they will: theyll
they would: theyd
he is: hes
he would: hed
she is: shes
it is: its
it will: itll
it would: itd
that is: thats
that will: thatll
that would: thatd
there is: theres
here is: heres
what is: whats, wats, wots
what would: whatd
what have: whatve
who is: whos
how is: hows
where is: wheres
when is: whens
let us: lets
everything is: everythings
something is: somethings
nothing is: nothings
nobody is: nobodys
do not: dont
does not: doesnt, dosent, doesent
did not: didnt
is not: isnt, aint
are not: arent
was not: wasnt
were not: werent
have not: havent
has not: hasnt
had not: hadnt
can not: cant, cannot
could not: couldnt
will not: wont
would not: wouldnt
should not: shouldnt
must not: mustnt
need not: neednt
could have: couldve
would have: wouldve
should have: shouldve
must have: mustve
might have: mightve
do you: dyou
do not know: dunno
i do not know: idk
going to: gonna
want to: wanna
got to: gotta
kind of: kinda
sort of: sorta
is not it: innit
a lot: alot
a bit: abit
as well: aswell
at least: atleast
any more: anymore
no one: noone
all right: alright
you: u, ya, yu, yuo
your: ur, yr
are: r
why: y
what: wat, wot, wht
about: abt
because: cos, coz, cuz, bc, becuase, becos
please: pls, plz
thanks: thx, thanx, ty
thank you: thankyou
people: ppl
really: rly, realy
sorry: soz, sry
though: tho
through: thru
before: b4
today: 2day
tomorrow: tmrw, 2moro
something: smth, sth
with: wiv
right now: rn
at the moment: atm
to be honest: tbh
by the way: btw
in my opinion: imo
kill myself: kms
okay: ok, k, kk, okey
yeah: yea, yeh, yep, yup
mm: mmm, mhm, mmhm, mmhmm, mhmm, hm, hmm
um: umm, erm, er, uh, uhh, uhm
the: teh
and: adn
how: hw, hwo
feel: fel, fele, feal
medication: meds
minutes: mins
