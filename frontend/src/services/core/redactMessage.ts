const PLACEHOLDER = '[redacted]';

const TECHNICAL_WORDS = new Set(
  `a aborted access after already an and argument array at audio be because been before but by cache call callable
  called camera can cancelled cannot character client closed connect connection convert corrupt could create data
  database delete denied depth did disk document does doesn't element empty error exceeded exist exists expected
  expired failed failure field fields file firebase firestore for found from full function get has hooks http id in
  index input insufficient internal invalid is iterable json key limit load maximum memory method microphone missing
  module must native network no not null number object of offline on open operation or out parse permission
  permissions promise property query quota range read reason received refused rejected render request requires
  response server set size stack state status storage stored string the this time timed timeout to too type
  unauthenticated unavailable undefined unexpected unknown unsupported update upload url value video was with
  write`.split(/\s+/),
);

const CAMEL_CASE_IDENTIFIER = /^[a-z]+([A-Z][a-z]+)+$/;
const FIREBASE_ERROR_CODE = /^(app|auth|firestore|functions)\/[a-z-]+$/;
const OUTSIDE_RECORD_PATH = /^(companies|criterionScores|feedback|interviews|jobIndex|jobs|slots)\/[\w-]+$/;
const SURROUNDING_PUNCTUATION = /^["'([]+|["'()\].,:;]+$/g;

function isTechnicalToken(token: string): boolean {
  const text = token.replace(SURROUNDING_PUNCTUATION, '');
  const words = text.toLowerCase().split('-');
  return (
    words.every((word) => TECHNICAL_WORDS.has(word)) ||
    [CAMEL_CASE_IDENTIFIER, FIREBASE_ERROR_CODE, OUTSIDE_RECORD_PATH].some((pattern) => pattern.test(text))
  );
}

/**
 * Keeps only the tokens of `message` that are known to be technical, because no pattern recognises a person's name.
 * The stack trace still locates the statement that threw.
 */
export function redactMessage(message: string): string {
  return (message.match(/\S+/g) ?? [])
    .map((token) => (isTechnicalToken(token) ? token : PLACEHOLDER))
    .filter((token, index, tokens) => token !== PLACEHOLDER || tokens[index - 1] !== PLACEHOLDER)
    .join(' ');
}
