"""Step 2: makes the first frame labels with a monophone GMM trained from uniform alignments."""

import numpy as np
import scipy.fft

from dataset import (
    SILENCE_STATE,
    STATES_PER_PHONEME,
    Utterance,
    count_states,
    load_phonemes,
    load_samples,
    load_utterances,
    save_alignments,
)
from features import compute_mel_power
from forced_alignment import align_utterance

CEPSTRUM_SIZE = 13
SUBSET_SIZE = 2500
SUBSET_MAX_WORD_COUNT = 10
MAX_FRAMES_PER_STATE = 6000
COMPONENT_COUNT_SCHEDULE = [1, 1, 1, 1, 1, 1, 2, 2, 2, 4, 4, 4, 8, 8]
CLUSTERING_ITERATION_COUNT = 4
VARIANCE_FLOOR = 0.02
# Compensates for the correlation between feature dimensions and between frames.
ACOUSTIC_SCALE = 0.3


def compute_cepstra(utterance: Utterance) -> np.ndarray:
    """Returns standardized MFCCs with first and second differences, one row per frame."""
    mel_power = compute_mel_power(load_samples(utterance.key))
    mel_power = mel_power[0::2] + mel_power[1::2]
    cepstra = scipy.fft.dct(np.log(mel_power + 1e-4 * mel_power.mean(axis=0) + 1e-10))
    cepstra = cepstra[:, :CEPSTRUM_SIZE]
    deltas = np.gradient(cepstra, axis=0)
    features = np.hstack([cepstra, deltas, np.gradient(deltas, axis=0)])
    return (features - features.mean(axis=0)) / (features.std(axis=0) + 1e-6)


def align_uniformly(utterance: Utterance, cepstra: np.ndarray, phonemes: list[str]) -> np.ndarray:
    """Spreads the states evenly over the frames that are loud enough to be speech."""
    sequence = [
        phonemes.index(phoneme) * STATES_PER_PHONEME + offset
        for pronunciations in utterance.words
        if [] not in pronunciations
        for phoneme in pronunciations[0]
        for offset in range(STATES_PER_PHONEME)
    ]
    quiet_level, loud_level = np.percentile(cepstra[:, 0], [2, 90])
    speech_frames = np.flatnonzero(cepstra[:, 0] >= 0.6 * quiet_level + 0.4 * loud_level)
    positions = np.arange(len(speech_frames)) * len(sequence) // len(speech_frames)
    states = np.full(len(cepstra), SILENCE_STATE)
    states[speech_frames] = np.array(sequence)[positions]
    return states


def expand_quadratic(cepstra: np.ndarray) -> np.ndarray:
    """Returns [x², x, 1], in which a diagonal Gaussian's log density is linear."""
    return np.hstack([cepstra**2, cepstra, np.ones((len(cepstra), 1), np.float32)])


def fit_gaussian(frames: np.ndarray, total_count: int) -> np.ndarray:
    """Returns the weights for `expand_quadratic`. One standard normal frame acts as a prior."""
    count = len(frames) + 1
    mean = frames.sum(axis=0) / count
    variance = np.maximum(((frames**2).sum(axis=0) + 1) / count - mean**2, VARIANCE_FLOOR)
    constant = np.log(count / (total_count + 1)) - (np.log(variance) + mean**2 / variance).sum() / 2
    return np.hstack([-0.5 / variance, mean / variance, constant]).astype(np.float32)


def fit_mixture(
    frames: np.ndarray, component_count: int, generator: np.random.Generator
) -> np.ndarray:
    frames = frames[generator.permutation(len(frames))[:MAX_FRAMES_PER_STATE]]
    components = generator.integers(component_count, size=len(frames))
    for _ in range(CLUSTERING_ITERATION_COUNT):
        groups = [frames[components == index] for index in range(component_count)]
        weights = np.stack([fit_gaussian(group, len(frames)) for group in groups])
        components = (expand_quadratic(frames) @ weights.T).argmax(axis=1)
    return weights


def score_frames(cepstra: np.ndarray, mixtures: np.ndarray) -> np.ndarray:
    """Scores each state by its best component. `mixtures` is (component, weight, state)."""
    return ACOUSTIC_SCALE * (expand_quadratic(cepstra) @ mixtures).max(axis=0)


def train_mixtures(utterances: list[Utterance], phonemes: list[str]) -> np.ndarray:
    generator = np.random.default_rng(0)
    candidates = [item for item in utterances if len(item.words) <= SUBSET_MAX_WORD_COUNT]
    subset = [candidates[index] for index in generator.permutation(len(candidates))[:SUBSET_SIZE]]
    examples = [(utterance, compute_cepstra(utterance)) for utterance in subset]
    labels = [align_uniformly(utterance, cepstra, phonemes) for utterance, cepstra in examples]
    all_frames = np.concatenate([cepstra for _, cepstra in examples])
    for component_count in COMPONENT_COUNT_SCHEDULE:
        all_labels = np.concatenate(labels)
        state_mixtures = [
            fit_mixture(all_frames[all_labels == state], component_count, generator)
            for state in range(count_states())
        ]
        mixtures = np.stack(state_mixtures, axis=2)
        for index, (utterance, cepstra) in enumerate(examples):
            if alignment := align_utterance(utterance, score_frames(cepstra, mixtures), phonemes):
                labels[index] = alignment.states
        changed_share = (np.concatenate(labels) != all_labels).mean()
        print(f"{component_count} components: {changed_share:.1%} of labels changed", flush=True)
    return mixtures


def main() -> None:
    utterances, phonemes = load_utterances(), load_phonemes()
    mixtures = train_mixtures(utterances, phonemes)
    alignments = {}
    for utterance in utterances:
        scores = score_frames(compute_cepstra(utterance), mixtures)
        if alignment := align_utterance(utterance, scores, phonemes):
            alignments[utterance.key] = alignment
    save_alignments(alignments)
    print(f"Aligned {len(alignments)} of {len(utterances)} utterances")


if __name__ == "__main__":
    main()
