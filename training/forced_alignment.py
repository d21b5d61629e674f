"""Viterbi alignment of an utterance's pronunciations to per-frame state scores."""

import functools

import numba
import numpy as np
from scipy.ndimage import binary_opening

from dataset import SILENCE_STATE, STATES_PER_PHONEME, Alignment, Utterance, load_samples
from features import compute_mel_power

START_NODE = 0
PAUSE_COST = 4.0
QUIET_LEVEL_RATIO = 0.03
MIN_QUIET_FRAME_COUNT = 11
QUIET_FRAME_SILENCE_MARGIN = 1.0


@functools.cache
def find_quiet_frames(key: str) -> np.ndarray:
    """Marks long quiet stretches, such as reverb tails, which consonants would otherwise absorb."""
    mel_power = compute_mel_power(load_samples(key))
    levels = (mel_power / (mel_power.mean(axis=0) + 1e-4 * mel_power.mean())).mean(axis=1)[::2]
    is_quiet = levels < QUIET_LEVEL_RATIO * np.percentile(levels, 80)
    return is_quiet & binary_opening(is_quiet, np.ones(MIN_QUIET_FRAME_COUNT), border_value=1)


def build_graph(
    utterance: Utterance, phonemes: list[str]
) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    """Returns each node's state, the (source, target) arcs and the final nodes."""
    node_states = [SILENCE_STATE]
    arcs = []

    def add_node(state: int, sources: list[int]) -> list[int]:
        arcs.extend((source, len(node_states)) for source in sources)
        node_states.append(state)
        return [len(node_states) - 1]

    word_entries = [START_NODE]
    for pronunciations in utterance.words:
        word_exits = []
        for pronunciation in pronunciations:
            sources = word_entries
            for phoneme in pronunciation:
                first_state = phonemes.index(phoneme) * STATES_PER_PHONEME
                for state in range(first_state, first_state + STATES_PER_PHONEME):
                    sources = add_node(state, sources)
            word_exits += sources
        word_entries = word_exits + add_node(SILENCE_STATE, word_exits)
    return np.array(node_states), np.array(arcs), np.array(word_entries)


@numba.njit(cache=True, nogil=True)
def find_best_path(
    scores: np.ndarray, node_states: np.ndarray, arcs: np.ndarray, final_nodes: np.ndarray
) -> np.ndarray:
    """Returns one state per frame, or an empty array if the text needs more frames."""
    frame_count, node_count = len(scores), len(node_states)
    predecessors = np.empty((frame_count, node_count), np.int32)
    totals = np.full(node_count, -np.inf)
    totals[START_NODE] = 0
    for frame in range(frame_count):
        previous_totals = totals.copy()
        for node in range(node_count):
            predecessors[frame, node] = node
        for arc in range(len(arcs)):
            source, target = arcs[arc, 0], arcs[arc, 1]
            total = previous_totals[source] - PAUSE_COST * (node_states[target] == SILENCE_STATE)
            if total > totals[target]:
                totals[target] = total
                predecessors[frame, target] = source
        for node in range(node_count):
            totals[node] += scores[frame, node_states[node]]

    node = final_nodes[np.argmax(totals[final_nodes])]
    states = np.empty(frame_count if np.isfinite(totals[node]) else 0, np.uint8)
    for frame in range(len(states) - 1, -1, -1):
        states[frame] = node_states[node]
        node = predecessors[frame, node]
    return states


def align_utterance(
    utterance: Utterance, scores: np.ndarray, phonemes: list[str]
) -> Alignment | None:
    """Aligns to `scores` of shape (frame, state). Returns None if the audio is too short."""
    is_quiet = find_quiet_frames(utterance.key)
    scores[is_quiet, SILENCE_STATE] = scores[is_quiet].max(axis=1) + QUIET_FRAME_SILENCE_MARGIN
    states = find_best_path(scores, *build_graph(utterance, phonemes))
    if len(states) == 0:
        return None
    relative_scores = scores[np.arange(len(states)), states] - scores.max(axis=1)
    return Alignment(states, float(relative_scores[states != SILENCE_STATE].mean()))
