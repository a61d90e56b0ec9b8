/** The English by which shoppers show how they feel about a scent, as patterns over words without apostrophes. */
function anyOf(phrases: string): string {
  return `\\b(?:${phrases.trim().split(/,\s+/).join('|')})\\b`;
}

/** Turns down what follows. */
export const REJECTS = anyOf(`
  no, not, non, nothing, none, never, without, neither, nor, minus, except, exclud\\w+, sans, zero, less, hold the,
  (?:do|does|did|is|are|ca|wo|would|should|must)nt, cannot, hates?, hated, dislik\\w+, detests?, loathes?, despises?,
  avoid\\w*, skip\\w*, ditch, drop, scrap, scratch, forget, remove, lose the, lacks?, bans?, banned, spare me, deal ?breakers? (?:is|are), pass on,
  (?:leav\\w+|rule|take|cut|filter) out, steer\\w* clear, away from, free (?:of|from), (?:allerg\\w+|sensitive|reacts?) to,
  (?:sick|tired|bored|enough) of, fed up, done with, gone off, so over, complain\\w*, returned, regret\\w*, too,
  (?:any|every)thing but, (?:other|rather) than, instead of, (?:apart|aside|different|change|break|move on) from, besides`);

/** Turns down what came before it in the same clause. */
export const CONDEMNS = anyOf(`
  out(?= ,| for|$), (?:smells?|goes|turns?|is|are|me) off, no go, no no, (?:no|not|never|nope|pass)(?= ,| thanks| way| for| from|$), deal ?breakers?, banned,
  forbidden, allerg(?:y|ies), too \\w+, not (?:for|my|her|his|an option|welcome|allowed), (?:is|are)nt (?:for|my|her|his),
  (?:doesnt|dont|does not) (?:work|suit|agree|do it), awful, horrible, terrible, gross, vile, nasty, disgusting, revolting,
  yuck, ugh, ew+, cloying, sickly, boring, bores?, dated, overdone, overrated, ruined, worst, enemy, nightmare, sour, weird,
  headaches?, migraines?, sneez\\w+, sick, ill, nause\\w+, queasy, itch\\w*, gag, rash, hives, asthma, stomach,
  bothers?, triggers?, irritates?, stinks?, reeks?`);

/** Asks for what follows. */
export const ASKS = anyOf(`
  but, though, however, yet, so, just, only, instead, maybe, preferably, ideally, (?:some|any)thing, show, give, find, need,
  prefers?, looking for, after, how about, what, wat, which, got, recommend, suggest, do (?:you|u), more, lots of, plenty of,
  loves?, adores?, likes?, wants?, enjoys?, into, with, has, have, fan of, rather, make it, go for`);

/** Of the asking words, those that begin a new thought even straight after a rejection. */
export const TURNS = anyOf('but, though, however, yet, instead, do you, do u, how about');

/** Looks like a rejection, and is none. */
export const HARMLESS = anyOf(`
  not (?:sure|fussy|picky|only|just), no (?:idea|clue|budget|limit|matter), dont (?:know|mind|care|suppose), why not,
  wouldnt (?:mind|say no), nothing beats, (?:not|never) (?:get )?(?:tired|sick|bored) of, never (?:tried|worn|had|owned), less than, or less,
  (?:cant|cannot|never) (?:get enough of|get enough|resist|stop|beat|find|decide|live without|go wrong),
  (?:no|not|nothing) (?:more than|over|above)(?= \\d), (?:not|nothing) (?:too )?(?:expensive|pricey|fancy)`);

export const HABITS = anyOf(
  'normally, usually, typically, used to, been wearing, already (?:have|has|own|owns|got)',
);

/** Turns down something named earlier: "can't stand it", "leave that out". */
export const REJECTS_EARLIER = anyOf(`
  ${REJECTS}(?: (?:like|want|stand|bear|wear|do|take|of|to|bother with))? (?:it|that|them|those|both|the stuff)(?= ,| please| again| at all| so| but| and|$),
  (?:leave|rule|take) (?:it|that|them|those) out, (?:that (?:doesnt|dont|hasnt|isnt)|without)$, (?:its|theyre) (?:just )?not (?:for )?me`);

/** Takes back a rejection: "others hate it, but I love it". */
export const WANTS_EARLIER = anyOf('i (?:really )?(?:love|adore|like) (?:it|them)$');
