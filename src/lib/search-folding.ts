import { disassemble } from 'es-hangul';
import { Converter } from 'opencc-js/t2cn';
import { toHiragana } from 'wanakana';

import { memoize } from '@/lib/memoize';

/** Latin accents only: the kana voicing marks are combining characters too, and must stay. */
const DIACRITICS = /[\u0300-\u036f]/g;
const HAN_CHARACTERS = /[\u3400-\u9fff]/g;
const KATAKANA_CHARACTERS = /[\u30a1-\u30f4]/g;
const HANGUL_SYLLABLES = /[\uac00-\ud7a3]/g;
/** Normalization would turn a lone, half-typed jamo into a form that `disassemble` never produces. */
const NON_JAMO_RUNS = /[^\u3131-\u3163]+/g;
const WORD_SEPARATORS = /[\s\p{P}+~|]+/u;

// Converters work a character at a time, so that a part of a name folds exactly as the whole name does.
const getHanConverter = memoize((from: 'jp') => Converter({ from, to: 'cn' }));
const foldHan = memoize((character: string) => getHanConverter('jp')(character));
const foldKatakana = memoize((character: string) => toHiragana(character));
const foldHangul = memoize((syllable: string) => disassemble(syllable));

/** Splits `text` into words without case, width, punctuation, accents, or kana and Han variants. */
export function foldWords(text: string): string[] {
  return text
    .replace(NON_JAMO_RUNS, (run) => run.normalize('NFKD').replace(DIACRITICS, '').normalize('NFC'))
    .toLowerCase()
    .replace(HAN_CHARACTERS, foldHan)
    .replaceAll('ヶ', 'ケ')
    .replace(KATAKANA_CHARACTERS, foldKatakana)
    .replace(HANGUL_SYLLABLES, foldHangul)
    .replaceAll('ou', 'o')
    .split(WORD_SEPARATORS)
    .filter(Boolean)
    .map(foldLongVowels);
}

/** Returns the folded words of `text` without spacing. */
export function foldText(text: string): string {
  return foldLongVowels(foldWords(text).join(''));
}

/** A macron is also typed as a doubled vowel: Yūshien, Yuushien. */
function foldLongVowels(text: string): string {
  return text.replace(/([ou])\1+/g, '$1');
}
