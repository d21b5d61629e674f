"""speechocean762: English read into phones by 250 learners, half of them children."""

from collections import defaultdict
from pathlib import Path

import soundfile

from dataset import Utterance, save_samples

# ARPAbet phones that are not listed keep their name in lower case. V maps to waw, which Turkish
# speakers pronounce as [v].
PHONEMES_BY_ARPABET = {
    "AA": ["A"],
    "AE": ["a"],
    "AH": ["a"],
    "AO": ["o"],
    "AW": ["A", "w"],
    "AY": ["A", "y"],
    "EH": ["a"],
    "EY": ["a", "y"],
    "HH": ["h"],
    "IH": ["i"],
    "IY": ["ii"],
    "JH": ["j"],
    "OW": ["o"],
    "OY": ["o", "y"],
    "R": ["english_r"],
    "UH": ["u"],
    "UW": ["uu"],
    "V": ["w"],
    "ZH": ["j"],
}


def convert_phone(tagged_phone: str) -> list[str]:
    """Converts a phone with stress and position tags, such as `IY0_E`."""
    phone = tagged_phone.split("_")[0].rstrip("012")
    return PHONEMES_BY_ARPABET.get(phone, [phone.lower()])


def prepare_speechocean(repository_directory: Path) -> list[Utterance]:
    words_by_recording = defaultdict(dict)
    for line in (repository_directory / "resource/text-phone").read_text().splitlines():
        word_id, *phones = line.split()
        recording_id, word_index = word_id.split(".")
        pronunciation = [phoneme for phone in phones for phoneme in convert_phone(phone)]
        words_by_recording[recording_id][int(word_index)] = [pronunciation]

    utterances = []
    for path in sorted(repository_directory.glob("WAVE/*/*.WAV")):
        words = [word for _, word in sorted(words_by_recording[path.stem].items())]
        if words:
            key = f"speechocean/{path.stem}"
            save_samples(key, soundfile.read(path)[0])
            utterances.append(Utterance(key, "speechocean", path.parent.name, words))
    return utterances
