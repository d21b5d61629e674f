"""Draws augmented training batches from the aligned utterances."""

from collections import defaultdict
from dataclasses import dataclass

import numpy as np
import torch

import augmentation
from dataset import (
    NOISE_KEY,
    SAMPLE_RATE,
    SILENCE_STATE,
    load_alignments,
    load_samples,
    load_utterances,
)
from features import compute_mel_power, compute_power_spectra
from retiming import INSERTED_PAUSE, draw_chunk


@dataclass(frozen=True)
class SourceSettings:
    batch_share: float
    # The share of each speaker's utterances with the worst alignment fit, which is not used.
    dropped_share: float
    max_formant_factor: float
    studio_removal_probability: float = 0


SOURCE_SETTINGS = {
    "professional": SourceSettings(0.53, 0.06, 1.42, studio_removal_probability=0.7),
    "amateur": SourceSettings(0.05, 0.55, 1.25),
    "learners": SourceSettings(0.06, 0.25, 1.3),
    "commands": SourceSettings(0.08, 0.08, 1.3),
    "speechocean": SourceSettings(0.08, 0.25, 1.12),
    "other_languages": SourceSettings(0.18, 0.15, 1.3),
    "synthetic": SourceSettings(0.02, 0.1, 1.15),
}
NOISE_ONLY_PROBABILITY = 0.02
BABBLE_PROBABILITY = 0.15
BABBLE_VOICE_COUNT = 6
NOISE_SAMPLE_COUNT = 120 * SAMPLE_RATE


@dataclass(frozen=True)
class Example:
    key: str
    states: np.ndarray
    settings: SourceSettings


def load_examples() -> tuple[list[Example], np.ndarray]:
    """Returns the well-aligned utterances and the probability of drawing each."""
    alignments = load_alignments()
    keys_by_speaker = defaultdict(list)
    for utterance in load_utterances():
        if utterance.key in alignments:
            keys_by_speaker[utterance.source, utterance.speaker].append(utterance.key)

    examples = []
    for (source, _), keys in keys_by_speaker.items():
        settings = SOURCE_SETTINGS[source]
        keys.sort(key=lambda key: alignments[key].fit)
        kept_keys = keys[round(len(keys) * settings.dropped_share) :]
        examples += [Example(key, alignments[key].states, settings) for key in kept_keys]

    weights = np.array([np.count_nonzero(np.diff(item.states)) for item in examples], float)
    for settings in SOURCE_SETTINGS.values():
        is_member = np.array([example.settings is settings for example in examples])
        weights[is_member] *= settings.batch_share / weights[is_member].sum()
    return examples, weights / weights.sum()


class BatchSampler:
    def __init__(self) -> None:
        self.generator = np.random.default_rng()
        self.examples, self.probabilities = load_examples()
        white_noise = self.generator.standard_normal(NOISE_SAMPLE_COUNT, np.float32)
        self.noise_power = compute_mel_power(np.concatenate([white_noise, load_samples(NOISE_KEY)]))
        self.babble_power = compute_mel_power(self.mix_babble())

    def draw_examples(self, count: int) -> list[Example]:
        indexes = self.generator.choice(len(self.examples), count, p=self.probabilities)
        return [self.examples[index] for index in indexes]

    def mix_babble(self) -> np.ndarray:
        speech = np.concatenate([load_samples(item.key) for item in self.draw_examples(80)])
        return np.resize(speech, (BABBLE_VOICE_COUNT, NOISE_SAMPLE_COUNT)).sum(axis=0)

    def draw_noise(self, window_count: int) -> np.ndarray:
        is_babble = self.generator.random() < BABBLE_PROBABILITY
        power = self.babble_power if is_babble else self.noise_power
        start = self.generator.integers(len(power) - window_count)
        return power[start : start + window_count]

    def augment_example(self, example: Example) -> tuple[torch.Tensor, torch.Tensor]:
        generator, settings = self.generator, example.settings
        centers, states = draw_chunk(example.states, generator)
        spectra = compute_power_spectra(load_samples(example.key), centers)
        power = augmentation.change_voice(spectra, settings.max_formant_factor, generator)
        power[centers == INSERTED_PAUSE] = 0
        if generator.random() < settings.studio_removal_probability:
            power = augmentation.remove_studio_effects(power, states, generator)
        if generator.random() < NOISE_ONLY_PROBABILITY:
            power, states = self.draw_noise(len(power)), np.full_like(states, SILENCE_STATE)
        power = augmentation.add_room(power, generator)
        power = augmentation.add_noise(power, self.draw_noise(len(power)), generator)
        power = augmentation.apply_phone_processing(power + 1e-20, generator)
        return augmentation.compute_perturbed_features(power, generator), torch.tensor(states)

    def draw_batch(self, size: int) -> tuple[torch.Tensor, torch.Tensor]:
        """Returns features of shape (size, 2 * frame, mel) and states of shape (size, frame)."""
        features, states = zip(*map(self.augment_example, self.draw_examples(size)), strict=True)
        return torch.stack(features), torch.stack(states).long()
