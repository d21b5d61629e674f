"""Tempo augmentation: chooses which analysis windows of a recording make up a training chunk."""

import numpy as np

from dataset import FRAME_SAMPLE_COUNT, SILENCE_STATE, STATES_PER_PHONEME

CHUNK_FRAME_COUNT = 140
# The part of a state beyond this many frames is a held sound, which learners shorten.
HELD_STATE_FRAME_COUNT = 5
MAX_PAUSE_FRAME_COUNT = 30
# Marks the windows of an inserted pause, which have no source in the recording.
INSERTED_PAUSE = -1


def draw_log_uniform(generator: np.random.Generator, low: float, high: float) -> float:
    return float(np.exp(generator.uniform(np.log(low), np.log(high))))


def draw_run_lengths(
    run_states: np.ndarray, run_lengths: np.ndarray, generator: np.random.Generator
) -> np.ndarray:
    """Returns a new frame count for each run of one state."""
    is_speech = run_states != SILENCE_STATE
    held_scale = draw_log_uniform(generator, 0.15, 1) if generator.random() < 0.6 else 1.1
    onset_lengths = np.minimum(run_lengths, HELD_STATE_FRAME_COUNT)
    lengths = onset_lengths + (run_lengths - onset_lengths) * held_scale
    tempo_scale = draw_log_uniform(generator, 1.6, 3.4) / onset_lengths[is_speech].mean()
    lengths *= np.clip(tempo_scale, 0.4, 1.5) * generator.lognormal(0, 0.2, len(lengths))
    lengths = np.where(is_speech, lengths, np.minimum(lengths, MAX_PAUSE_FRAME_COUNT))
    return np.maximum(1, lengths + generator.random(len(lengths))).astype(int)


def draw_chunk(states: np.ndarray, generator: np.random.Generator) -> tuple[np.ndarray, np.ndarray]:
    """Returns the window centers (two per frame) and the states of one chunk.

    The chunk is spliced from pieces in random order, sometimes with a pause between them, so
    that the network cannot rely on the text around a sound.
    """
    run_starts = np.flatnonzero(np.diff(states, prepend=255))
    run_lengths = np.diff(run_starts, append=len(states))
    run_states = states[run_starts]
    new_lengths = draw_run_lengths(run_states, run_lengths, generator)
    new_edges = np.concatenate([[0], np.cumsum(new_lengths)])
    new_states = np.repeat(run_states, new_lengths)
    window_times = (np.arange(2 * len(new_states)) + 0.5) / 2
    source_edges = np.append(run_starts, len(states)) * FRAME_SAMPLE_COUNT
    centers = np.interp(window_times, new_edges, source_edges).astype(int)
    cut_points = new_edges[np.append(run_states % STATES_PER_PHONEME == 0, True)]

    center_pieces, state_pieces = [], []
    while sum(map(len, state_pieces)) < CHUNK_FRAME_COUNT:
        phoneme_count = generator.integers(6, 36)
        first = generator.integers(-4, len(cut_points) - 1)
        start, end = cut_points[np.clip([first, first + phoneme_count], 0, len(cut_points) - 1)]
        pause_length = generator.integers(2, 20) if generator.random() < 0.3 else 0
        center_pieces += [centers[2 * start : 2 * end], np.full(2 * pause_length, INSERTED_PAUSE)]
        state_pieces += [new_states[start:end], np.full(pause_length, SILENCE_STATE)]
    return (
        np.concatenate(center_pieces)[: 2 * CHUNK_FRAME_COUNT],
        np.concatenate(state_pieces)[:CHUNK_FRAME_COUNT],
    )
