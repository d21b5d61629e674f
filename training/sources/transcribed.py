"""Any directory of audio files that a `transcripts.tsv` describes.

Its columns are `path`, `source` (a key of `SOURCE_SETTINGS` in batches.py), `speaker`,
`language` (`ar` or another espeak-ng voice), `text` (vocalized, if Arabic) and `opening`: Arabic
words that may or may not precede the text, such as the Besmele.
"""

import csv
import subprocess
from pathlib import Path

import numpy as np

from dataset import SAMPLE_RATE, Utterance, get_samples_path, save_samples
from server_bridge import phonemize_texts
from sources.other_languages import phonemize_other_language


def decode_audio(path: Path) -> np.ndarray:
    output_options = ["-ac", "1", "-ar", str(SAMPLE_RATE), "-f", "f32le", "-"]
    result = subprocess.run(
        ["ffmpeg", "-v", "error", "-i", path, *output_options], stdout=subprocess.PIPE, check=True
    )
    return np.frombuffer(result.stdout, np.float32)


def prepare_transcribed_audio(directory: Path) -> list[Utterance]:
    with (directory / "transcripts.tsv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))
    openings = phonemize_texts([row["opening"] for row in rows])
    texts = phonemize_texts([row["text"] for row in rows])
    utterances = []
    for row, opening_words, words in zip(rows, openings, texts, strict=True):
        if row["language"] != "ar":
            words = phonemize_other_language(row["text"], row["language"])
        if not words:
            continue
        key = f"{directory.name}/{row['path']}"
        if not get_samples_path(key).exists():
            save_samples(key, decode_audio(directory / row["path"]))
        optional_words = [[*pronunciations, []] for pronunciations in opening_words]
        utterances.append(Utterance(key, row["source"], row["speaker"], optional_words + words))
    return utterances
