"""The prepared training data in work/, shared by every step."""

import json
import pickle
from dataclasses import dataclass
from pathlib import Path

import numpy as np

WORK_DIRECTORY = Path(__file__).parent / "work"
BACKEND_DIRECTORY = Path(__file__).parent.parent / "backend"
PHONEMES_PATH = WORK_DIRECTORY / "phonemes.json"
UTTERANCES_PATH = WORK_DIRECTORY / "utterances.json"
ALIGNMENTS_PATH = WORK_DIRECTORY / "alignments.pickle"
CHECKPOINT_PATH = WORK_DIRECTORY / "checkpoint.pt"

SAMPLE_RATE = 16_000
INT16_SCALE = 32_767
# One label and one network output per 20 ms.
FRAME_SAMPLE_COUNT = 320
STATES_PER_PHONEME = 2
# Silence is phoneme 0 and uses only its first state.
SILENCE_STATE = 0
NOISE_KEY = "noise"
# Sounds of other languages without an Arabic counterpart. They follow the server's phonemes in
# the network's output and are dropped on export.
TRAINING_ONLY_PHONEMES = ["p", "g", "ch", "english_r", "er", "o", "e"]


@dataclass
class Utterance:
    key: str
    source: str
    speaker: str
    # Per word, its pronunciations as phoneme names. An empty pronunciation makes it optional.
    words: list[list[list[str]]]


@dataclass
class Alignment:
    # One HMM state per frame.
    states: np.ndarray
    # Mean score of the aligned states relative to each frame's best state, over speech frames.
    fit: float


def get_samples_path(key: str) -> Path:
    return WORK_DIRECTORY / "samples" / f"{key}.npy"


def save_samples(key: str, samples: np.ndarray) -> None:
    path = get_samples_path(key)
    path.parent.mkdir(parents=True, exist_ok=True)
    peak = max(np.abs(samples).max(), 1e-6)
    np.save(path, (samples / peak * INT16_SCALE).astype(np.int16))


def load_samples(key: str) -> np.ndarray:
    return np.load(get_samples_path(key)).astype(np.float32) / INT16_SCALE


def load_phonemes() -> list[str]:
    return json.loads(PHONEMES_PATH.read_text()) + TRAINING_ONLY_PHONEMES


def count_states() -> int:
    return len(load_phonemes()) * STATES_PER_PHONEME


def load_utterances() -> list[Utterance]:
    return [Utterance(**fields) for fields in json.loads(UTTERANCES_PATH.read_text())]


def save_alignments(alignments: dict[str, Alignment]) -> None:
    ALIGNMENTS_PATH.write_bytes(pickle.dumps(alignments))


def load_alignments() -> dict[str, Alignment]:
    return pickle.loads(ALIGNMENTS_PATH.read_bytes())
