/** Words that several phrases share. A phrase names a class in capitals: `/THROW me forward/`. */
export const WORD_CLASSES: Record<string, RegExp> = {
  ARMS: /(hand|arm|forearm|wrist|finger|palm)s?\b/,
  REAR: /rear|back|tail/,
  TRAVEL: /travel|stroke/,
  JUMP: /jump|lips?\b|take ?off|kicker|booter/,
  CONTROL: /dial|lockout|lever|switch|remote|rebound|compression|clicks?/,
  FINE: /fine|ok|good|great|perfect|lovely|smooth/,
  FIRMER: /lower|deeper|shorter|harder|harsher|stiffer|firmer/,
  HIT: /(hit|slam|smash|smack|slap|bang|bash|whack|clout|strik|clip|scrap|catch|caught)\w*/,
  CLUNK: /(clunk|bang|thud)\w*/,
  SINK: /(s[iau]nk|fold|collaps|plung|plummet|squash|buckl|crumpl|disappear|vanish)\w*|caves/,
  THROW:
    /(thr[eo]w|kick|launch|fl[iu]ng|flick|chuck|toss|spit|shoot|shov|punch|send|rocket)\w*|fir(es?|ed|ing)|spat/,
  RETURN: /(return|extend|recover)\w*|(com|get|spring|bounc)\w* back( up)?/,
};
