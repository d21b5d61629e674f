"""The acoustic model: a convolutional front end and a residual TDNN with 0.9 s of context."""

import torch
from torch import nn

from dataset import CHECKPOINT_PATH, count_states
from features import MEL_COUNT

FRONT_END_CHANNELS = 32
FRONT_END_RESIDUAL_COUNT = 2
WIDTH = 256
DILATIONS = [1, 1, 2, 2, 3, 3, 2, 1, 2, 1]


class Residual(nn.Sequential):
    def forward(self, hidden: torch.Tensor) -> torch.Tensor:
        return hidden + super().forward(hidden)


def build_normalized_layer(convolution: nn.Conv2d) -> list[nn.Module]:
    return [convolution, nn.BatchNorm2d(convolution.out_channels), nn.ReLU(inplace=True)]


def build_front_end() -> nn.Module:
    """Halves the frame rate and reduces the mel bands to a quarter."""
    channels = FRONT_END_CHANNELS
    residuals = [
        Residual(*build_normalized_layer(nn.Conv2d(channels, channels, 3, padding=1, bias=False)))
        for _ in range(FRONT_END_RESIDUAL_COUNT)
    ]
    return nn.Sequential(
        nn.Conv2d(1, channels, (4, 5), stride=2, padding=(1, 2)),
        nn.ReLU(inplace=True),
        nn.Conv2d(channels, channels, 3, stride=(1, 2), padding=1),
        nn.ReLU(inplace=True),
        *residuals,
    )


def build_time_layer(dilation: int) -> nn.Module:
    # On a CPU, a channels-last Conv2d of height 1 is faster than the equivalent Conv1d.
    convolution = nn.Conv2d(
        WIDTH, WIDTH, (1, 3), padding=(0, dilation), dilation=(1, dilation), bias=False
    )
    return Residual(*build_normalized_layer(convolution))


class AcousticNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.front_end = build_front_end()
        projection = nn.Conv2d(FRONT_END_CHANNELS * MEL_COUNT // 4, WIDTH, 1, bias=False)
        self.projection = nn.Sequential(*build_normalized_layer(projection))
        self.layers = nn.Sequential(*map(build_time_layer, DILATIONS))
        self.output = nn.Sequential(nn.BatchNorm2d(WIDTH), nn.Conv2d(WIDTH, count_states(), 1))
        self.to(memory_format=torch.channels_last)

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        """Maps (batch, 2 * frame, mel) features to (batch, state, frame) logits."""
        bands = self.front_end(features[:, None]).transpose(2, 3).flatten(1, 2)[:, :, None]
        return self.output(self.layers(self.projection(bands)))[:, :, 0]


def load_network() -> AcousticNetwork:
    network = AcousticNetwork()
    network.load_state_dict(torch.load(CHECKPOINT_PATH))
    return network
