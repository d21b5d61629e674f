"""Step 6: writes the checkpoint, with its features, as the server's ONNX model."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import nn

from dataset import (
    BACKEND_DIRECTORY,
    SAMPLE_RATE,
    STATES_PER_PHONEME,
    TRAINING_ONLY_PHONEMES,
    count_states,
    load_alignments,
)
from features import MelPower, normalize_mel_power
from network import load_network

PRIOR_SCALE = 0.5


class StateScorer(nn.Module):
    """Maps (1, sample) audio to (1, frame, state) log posteriors minus the scaled log prior."""

    def __init__(self, output_state_count: int) -> None:
        super().__init__()
        self.output_state_count = output_state_count
        self.mel_power = MelPower()
        self.network = load_network()
        states = np.concatenate([alignment.states for alignment in load_alignments().values()])
        priors = np.bincount(states, minlength=count_states()) / len(states)
        # A state without labels, such as the second state of silence, gets no boost.
        log_priors = np.log(np.where(priors > 0, priors, 1))
        self.register_buffer("offsets", torch.tensor(-PRIOR_SCALE * log_priors).float())
        self.eval()

    def forward(self, samples: torch.Tensor) -> torch.Tensor:
        mel_power = self.mel_power(samples)
        logits = self.network(normalize_mel_power(mel_power, mel_power.mean(dim=1, keepdim=True)))
        scores = logits.transpose(1, 2).log_softmax(dim=2) + self.offsets
        return scores[:, :, : self.output_state_count]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output", type=Path, default=BACKEND_DIRECTORY / "models/acoustic.onnx")
    arguments = parser.parse_args()

    scorer = StateScorer(count_states() - len(TRAINING_ONLY_PHONEMES) * STATES_PER_PHONEME)
    torch.onnx.export(
        scorer,
        (torch.zeros(1, SAMPLE_RATE),),
        arguments.output,
        input_names=["samples"],
        output_names=["scores"],
        dynamic_axes={"samples": {1: "sample"}, "scores": {1: "frame"}},
        dynamo=False,
    )


if __name__ == "__main__":
    main()
