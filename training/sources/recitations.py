"""The `train` split of the recitation corpus."""

from pathlib import Path

import soundfile

from dataset import Utterance, get_samples_path, save_samples
from server_bridge import phonemize_texts, query_server

BESMELE = "بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ"


def read_training_rows(corpus_directory: Path) -> list[dict]:
    rows = query_server("manifest", str(corpus_directory.resolve()))
    return [row for row in rows if row["split"] == "train"]


def prepare_recitations(corpus_directory: Path) -> list[Utterance]:
    rows = read_training_rows(corpus_directory)
    besmele_words, *row_words = phonemize_texts([BESMELE, *(row["text"] for row in rows)])
    optional_besmele = [[*pronunciations, []] for pronunciations in besmele_words]
    utterances = []
    for row, words in zip(rows, row_words, strict=True):
        key = row["path"]
        if not get_samples_path(key).exists():
            save_samples(key, soundfile.read(corpus_directory / key)[0])
        prefix = optional_besmele if row["ayah_start"] == 1 and row["surah"] != 1 else []
        utterances.append(Utterance(key, row["speaker_kind"], row["speaker"], prefix + words))
    return utterances
