"""Step 4: replaces the labels with the alignments of the last checkpoint."""

import argparse
from concurrent.futures import ThreadPoolExecutor

import torch

from dataset import (
    Alignment,
    Utterance,
    count_states,
    load_phonemes,
    load_samples,
    load_utterances,
    save_alignments,
)
from export import StateScorer
from forced_alignment import align_utterance


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--threads", type=int, default=2)
    arguments = parser.parse_args()

    torch.set_num_threads(1)
    utterances, phonemes = load_utterances(), load_phonemes()
    scorer = StateScorer(count_states())

    @torch.inference_mode()
    def realign_utterance(utterance: Utterance) -> Alignment | None:
        scores = scorer(torch.tensor(load_samples(utterance.key))[None])[0]
        return align_utterance(utterance, scores.numpy(), phonemes)

    with ThreadPoolExecutor(arguments.threads) as executor:
        results = zip(utterances, executor.map(realign_utterance, utterances), strict=True)
        save_alignments({utterance.key: result for utterance, result in results if result})


if __name__ == "__main__":
    main()
