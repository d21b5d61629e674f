"""espeak-ng speech, the voice of the demo's reference audio and of the test fixtures."""

import io
import subprocess
import unicodedata

import numpy as np
import soundfile
from scipy.signal import resample_poly

from dataset import SAMPLE_RATE, Utterance, save_samples
from server_bridge import phonemize_texts, query_server

VERSE_COUNT = 700
VOICES = ["ar", "ar", "ar", "ar+m1", "ar+m3", "ar+f2", "ar+f4"]


def synthesize_speech(text: str, generator: np.random.Generator) -> np.ndarray:
    # espeak-ng reads a shadda differently before and after its vowel mark. NFC swaps the two.
    spelling = unicodedata.normalize("NFC", text) if generator.random() < 0.5 else text
    options = ["-v", generator.choice(VOICES)]
    options += ["-s", str(generator.integers(95, 176)), "-p", str(generator.integers(30, 70))]
    result = subprocess.run(
        ["espeak-ng", "--stdout", *options, spelling], capture_output=True, check=True
    )
    samples, sample_rate = soundfile.read(io.BytesIO(result.stdout))
    return resample_poly(samples, SAMPLE_RATE, sample_rate)


def prepare_synthetic_speech(verses: list[str]) -> list[Utterance]:
    generator = np.random.default_rng(0)
    texts = [line for prayer in query_server("prayers") for line in prayer.splitlines()]
    texts += generator.choice(verses, VERSE_COUNT).tolist()
    utterances = []
    for index, (text, words) in enumerate(zip(texts, phonemize_texts(texts), strict=True)):
        key = f"synthetic/{index}"
        save_samples(key, synthesize_speech(text, generator))
        utterances.append(Utterance(key, "synthetic", "espeak-ng", words))
    return utterances
