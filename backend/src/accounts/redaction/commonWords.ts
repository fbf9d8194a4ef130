const NAME_PARTICLES = 'al ben bin da das de del della den der di dos du el la le ten ter van von zu';

const ENGLISH_WORDS = `
  an art back bar base be bell best bill black bond book brand bright brown call can case chance chase chip clear close
  cook cross dash dawn day deep do drew early else ever faith fast field fine firm frank free gain go gold good grace
  grant gray green grey guy hall hand happy hard has he head her high hill him hope house hunt in ideal is it jack job
  joy just keen key kind king lane large law lead lean light line link little lock long love low lucky made main major
  man mark marks max may me miles min more much my new no noble not oh on or page park path pay power powers price
  quick ran read real rich right rose run said sales sharp she short small smart so song soon stack still story strong
  sun swift test than the to top true try us van wait ward was way we weeks well wells white will win wise wood
  work worth you young`;

/** Words that are also given names or surnames. In lower case they are read as words. */
export const COMMON_WORDS: ReadonlySet<string> = new Set(`${NAME_PARTICLES} ${ENGLISH_WORDS}`.split(/\s+/));
