"""The acoustic model: a convolutional front end and a residual TDNN with 0.7 s of context."""

import torch
from torch import nn

from dataset import CHECKPOINT_PATH, count_states
from features import MEL_COUNT

FRONT_END_CHANNELS = 24
WIDTH = 256
DILATIONS = [1, 1, 2, 2, 3, 3, 2, 1]


def build_layer(input_width: int, kernel_size: int, dilation: int) -> nn.Module:
    padding = dilation * (kernel_size // 2)
    return nn.Sequential(
        nn.Conv1d(input_width, WIDTH, kernel_size, padding=padding, dilation=dilation, bias=False),
        nn.BatchNorm1d(WIDTH),
        nn.ReLU(inplace=True),
    )


class AcousticNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.front_end = nn.Sequential(
            nn.Conv2d(1, FRONT_END_CHANNELS, (4, 5), stride=2, padding=(1, 2)),
            nn.ReLU(inplace=True),
            nn.Conv2d(FRONT_END_CHANNELS, FRONT_END_CHANNELS, 3, stride=(1, 2), padding=1),
            nn.ReLU(inplace=True),
        )
        self.projection = build_layer(FRONT_END_CHANNELS * MEL_COUNT // 4, 1, 1)
        self.layers = nn.ModuleList(build_layer(WIDTH, 3, dilation) for dilation in DILATIONS)
        self.output = nn.Sequential(nn.BatchNorm1d(WIDTH), nn.Conv1d(WIDTH, count_states(), 1))

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        """Maps (batch, 2 * frame, mel) features to (batch, state, frame) logits."""
        hidden = self.projection(self.front_end(features[:, None]).transpose(2, 3).flatten(1, 2))
        for layer in self.layers:
            hidden = hidden + layer(hidden)
        return self.output(hidden)


def load_network() -> AcousticNetwork:
    network = AcousticNetwork()
    network.load_state_dict(torch.load(CHECKPOINT_PATH))
    return network
