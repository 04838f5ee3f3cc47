# Words that name an emotion as a label in a case, but too often mean something else in a sentence.
sadness: down, heavy, blue
numbness: flat, cold
confusion: lost
shame: small, weak, silly
exhaustion: spent
guilt: responsible, sorry
relief: safe, free, understood, heard
love: warm, moved
hurt: used, raw
grief: missing
pride: useful, needed
