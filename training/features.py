"""Log-mel features. Training and the exported graph share the filters and the normalization."""

import numpy as np
import scipy.fft
import torch
from numpy.lib.stride_tricks import sliding_window_view
from torch import nn

from dataset import FRAME_SAMPLE_COUNT, SAMPLE_RATE

WINDOW_SIZE = 400
HOP_SIZE = FRAME_SAMPLE_COUNT // 2
FFT_SIZE = 512
BIN_COUNT = FFT_SIZE // 2 + 1
MEL_COUNT = 40
LOWEST_FREQUENCY = 80
HIGHEST_FREQUENCY = 7600
WINDOW = np.hanning(WINDOW_SIZE).astype(np.float32)


def build_mel_filters() -> np.ndarray:
    """Returns triangular filters of shape (BIN_COUNT, MEL_COUNT)."""
    edges = np.geomspace(LOWEST_FREQUENCY + 700, HIGHEST_FREQUENCY + 700, MEL_COUNT + 2) - 700
    frequencies = np.linspace(0, SAMPLE_RATE / 2, BIN_COUNT)[:, None]
    rising = (frequencies - edges[:-2]) / (edges[1:-1] - edges[:-2])
    falling = (edges[2:] - frequencies) / (edges[2:] - edges[1:-1])
    return np.maximum(0, np.minimum(rising, falling)).astype(np.float32)


MEL_FILTERS = build_mel_filters()


def get_window_centers(sample_count: int) -> np.ndarray:
    return np.arange(sample_count // FRAME_SAMPLE_COUNT * 2) * HOP_SIZE + HOP_SIZE // 2


def compute_power_spectra(samples: np.ndarray, window_centers: np.ndarray) -> np.ndarray:
    """Returns one power spectrum per sample index in `window_centers`."""
    windows = sliding_window_view(np.pad(samples, WINDOW_SIZE // 2), WINDOW_SIZE)[window_centers]
    spectra = scipy.fft.rfft(windows * WINDOW, FFT_SIZE)
    return spectra.real**2 + spectra.imag**2


def compute_mel_power(samples: np.ndarray) -> np.ndarray:
    return compute_power_spectra(samples, get_window_centers(len(samples))) @ MEL_FILTERS


def normalize_mel_power(mel_power: torch.Tensor, mean_spectrum: torch.Tensor) -> torch.Tensor:
    """Divides mel power by the recording's `mean_spectrum` and takes the scaled logarithm."""
    # The floor keeps bands that a codec removed from being amplified to the level of speech.
    floor = 1e-6 * mean_spectrum.mean(dim=-1, keepdim=True) + 1e-10
    return (torch.log(mel_power / (mean_spectrum + floor) + 1e-5) + 3) / 3


class MelPower(nn.Module):
    """`compute_mel_power` as a convolution, which ONNX can express."""

    def __init__(self) -> None:
        super().__init__()
        basis = scipy.fft.rfft(np.diag(WINDOW), FFT_SIZE).T
        kernels = np.concatenate([basis.real, basis.imag])[:, None, :]
        self.register_buffer("kernels", torch.tensor(kernels))
        self.register_buffer("filters", torch.tensor(np.concatenate([MEL_FILTERS, MEL_FILTERS])))

    def forward(self, samples: torch.Tensor) -> torch.Tensor:
        padding = (WINDOW_SIZE - HOP_SIZE) // 2
        spectra = torch.conv1d(samples[:, None], self.kernels, stride=HOP_SIZE, padding=padding)
        return (spectra * spectra).transpose(1, 2) @ self.filters
