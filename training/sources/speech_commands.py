"""Arabic Speech Commands: 30 speakers saying 40 words, and household noise."""

import itertools
from collections import defaultdict
from pathlib import Path

import numpy as np
import soundfile

from dataset import NOISE_KEY, Utterance, save_samples
from server_bridge import phonemize_texts

WORDS_PER_UTTERANCE = 10
KEYWORDS = {
    "zero": "صِفْرْ",
    "one": "وَاحِدْ",
    "two": "إِثْنَانْ",
    "three": "ثَلَاثَ",
    "four": "أَرْبَعَ",
    "five": "خَمْسَ",
    "six": "سِتَّ",
    "seven": "سَبْعَ",
    "eight": "ثَمَانِيَ",
    "nine": "تِسْعَ",
    "right": "يَمِينْ",
    "left": "يَسَارْ",
    "up": "أَعْلَى",
    "down": "أَسْفَلْ",
    "forward": "أَمَامْ",
    "backward": "خَلْفْ",
    "yes": "نَعَمْ",
    "no": "لَا",
    "start": "إِبْدَأْ",
    "stop": "تَوَقَّفْ",
    "enable": "تَفْعِيلْ",
    "disable": "تَعْطِيلْ",
    "ok": "مُوَافِقْ",
    "cancel": "إِلْغَاءْ",
    "open": "فَتْحْ",
    "close": "إِغْلَاقْ",
    "zoom in": "تَكْبِيرْ",
    "zoom out": "تَصْغِيرْ",
    "previous": "السَّابِقْ",
    "next": "التَّالِي",
    "send": "إِرْسَالْ",
    "receive": "إِسْتِقْبَالْ",
    "move": "تَحْرِيكْ",
    "rotate": "تَدْوِيرْ",
    "record": "تَسْجِيلْ",
    "enter": "إِدْخَالْ",
    "digit": "رَقْمْ",
    "direction": "إِتِّجَاهْ",
    "options": "خِيَارَاتْ",
    "undo": "تَرَاجُعْ",
}


def prepare_noise(repository_directory: Path) -> None:
    paths = sorted(repository_directory.glob("background_noise/*.wav"))
    save_samples(NOISE_KEY, np.concatenate([soundfile.read(path)[0] for path in paths]))


def prepare_speech_commands(repository_directory: Path) -> list[Utterance]:
    """Joins the one-second clips of each recording round into utterances, in random order."""
    keyword_words = dict(zip(KEYWORDS, phonemize_texts(list(KEYWORDS.values())), strict=True))
    paths_by_round = defaultdict(list)
    for path in sorted(repository_directory.glob("dataset/*/*.wav")):
        paths_by_round[path.stem].append(path)

    generator = np.random.default_rng(0)
    utterances = []
    for round_name, round_paths in paths_by_round.items():
        generator.shuffle(round_paths)
        for index, paths in enumerate(itertools.batched(round_paths, WORDS_PER_UTTERANCE)):
            key = f"commands/{round_name}-{index}"
            save_samples(key, np.concatenate([soundfile.read(path)[0] for path in paths]))
            words = [keyword_words[path.parent.name][0] for path in paths]
            utterances.append(Utterance(key, "commands", round_name.split("_")[0], words))
    return utterances
