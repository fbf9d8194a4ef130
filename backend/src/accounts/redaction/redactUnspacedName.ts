const UNSPLIT_FULL_NAME = /^[\p{sc=Han}\p{sc=Hangul}][\p{scx=Han}\p{sc=Hiragana}\p{sc=Hangul}]{1,4}$/u;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** The family name comes first. Of three characters it is the first one, or in Japanese also the first two. */
function splitFullName(fullName: string, isJapanese: boolean): string[] {
  if (!UNSPLIT_FULL_NAME.test(fullName)) return [];
  const characters = [...fullName];
  const familyNameLengths = isJapanese && characters.length === 3 ? [1, 2] : [Math.floor(characters.length / 2)];
  return familyNameLengths.flatMap((length) => [
    characters.slice(0, length).join(''),
    characters.slice(length).join(''),
  ]);
}

// One character is also part of many words (明 in 说明), so it must be a whole word, apart from a form of address.
function redactCharacter(text: string, character: string, placeholder: string): string {
  const addressPattern = new RegExp(`^[小老阿]?${character}(?:先生|女士|小姐|さん|氏|[씨님].*)?$`, 'u');
  const words = [...new Intl.Segmenter('zh', { granularity: 'word' }).segment(text)].map(({ segment }) => segment);
  return words.map((word) => (addressPattern.test(word) ? word.replace(character, placeholder) : word)).join('');
}

/** Replaces a name in a script without word boundaries, such as Chinese, Japanese, Korean or Thai. */
export function redactUnspacedName(text: string, nameParts: string[], placeholder: string): string {
  if (nameParts.length === 0) return text;
  const fullName = nameParts.join('');
  const singleNames = nameParts.length > 1 ? nameParts : splitFullName(fullName, KANA.test(text));
  const spellings = [nameParts.join(' '), fullName, ...singleNames];

  let redactedText = text;
  for (const spelling of spellings.sort((first, second) => second.length - first.length)) {
    redactedText =
      [...spelling].length > 1
        ? redactedText.replaceAll(spelling, placeholder)
        : redactCharacter(redactedText, spelling, placeholder);
  }
  return redactedText;
}
