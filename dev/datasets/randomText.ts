const WORDS =
  `order call draft plan check book fix clean write send read paint sort renew measure collect return review garden kitchen
  invoice letter chapter ticket window budget garage passport receipt bicycle lesson cupboard insurance appointment photos
  library market winter Sunday morning second final small quiet local early café ремонт 水表`.split(/\s+/);

const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

export type RandomText = {
  /** Returns an integer in [0, limit). */
  getInteger(limit: number): number;
  createSentence(wordCount: number): string;
  createMarkdown(minLength: number): string;
};

/** A seeded Lehmer generator, so that a generated dataset is the same in every run. */
export function createRandomText(seed: number): RandomText {
  let state = seed;

  function getInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  }

  function createSentence(wordCount: number): string {
    const sentence = Array.from({ length: wordCount }, () => WORDS[getInteger(WORDS.length)]).join(' ');
    return sentence.charAt(0).toUpperCase() + sentence.slice(1);
  }

  function createMarkdown(minLength: number): string {
    let text = '';
    while (text.length < minLength) {
      text += `## ${createSentence(3)}\n\n${createSentence(22)}. **${createSentence(2)}** ${createSentence(12)}.\n\n`;
      text += `- [ ] ${createSentence(4)}\n- [x] ${createSentence(5)}\n\n> ${createSentence(10)}\n\n`;
    }
    return text;
  }

  return { getInteger, createSentence, createMarkdown };
}
