"""Pronunciations for languages other than Arabic, from espeak-ng's IPA output."""

import re
import subprocess
import unicodedata

# The IPA symbols that each phoneme stands for. Turkish speakers read a fatha as [ɛ] and a damma
# as [y], so those count as the Arabic vowels.
SYMBOLS_BY_PHONEME = {
    "a": "aæɐɛʌ",
    "A": "ɑɒ",
    "e": "e",
    "er": "əɜɵ",
    "i": "iɪɨɯ",
    "o": "oɔøœ",
    "u": "uʊyʏʉ",
    "b": "bβ",
    "ch": "ʧ",
    "d": "dɖ",
    "dh": "ð",
    "f": "f",
    "g": "ɡɟ",
    "gh": "ɣʁ",
    "h": "hɦ",
    "hamza": "ʔ",
    "j": "ʤʒʑʐ",
    "k": "kc",
    "kh": "xχ",
    "L": "ɫ",
    "l": "lʎɭ",
    "m": "m",
    "n": "nɲɳ",
    "ng": "ŋ",
    "p": "p",
    "q": "q",
    "r": "rɾɹ",
    "s": "s",
    "sh": "ʃɕʂ",
    "t": "tʈ",
    "th": "θ",
    "w": "wvʋ",
    "y": "jʝ",
    "z": "z",
}
PHONEMES_BY_SYMBOL = {
    symbol: phoneme for phoneme, symbols in SYMBOLS_BY_PHONEME.items() for symbol in symbols
}
LONG_VOWELS = {"a": "aa", "A": "AA", "i": "ii", "u": "uu"}
LENGTH_MARK = "ː"
# The Unicode categories of stress marks, secondary articulations and diacritics.
MODIFIER_CATEGORIES = {"Lm", "Mn", "Sk", "Pd"}


def convert_word(ipa: str) -> list[str] | None:
    """Returns None if a symbol of `ipa` has no phoneme."""
    phonemes = []
    for symbol in re.sub("d[ʒʑ]", "ʤ", re.sub("t[ʃɕ]", "ʧ", ipa)):
        if symbol == LENGTH_MARK and phonemes:
            phonemes[-1] = LONG_VOWELS.get(phonemes[-1], phonemes[-1])
        elif unicodedata.category(symbol) in MODIFIER_CATEGORIES:
            continue
        elif symbol not in PHONEMES_BY_SYMBOL:
            return None
        elif phonemes[-1:] != [PHONEMES_BY_SYMBOL[symbol]]:
            phonemes.append(PHONEMES_BY_SYMBOL[symbol])
    return phonemes


def phonemize_other_language(text: str, language: str) -> list[list[list[str]]]:
    """Returns `Utterance.words`, or an empty list if `text` holds a sound without a phoneme."""
    result = subprocess.run(
        ["espeak-ng", "-q", "--ipa", "-v", language],
        input=text,
        stdout=subprocess.PIPE,
        encoding="utf-8",
        check=True,
    )
    words = [convert_word(ipa) for ipa in result.stdout.split()]
    return [] if None in words else [[phonemes] for phonemes in words]
