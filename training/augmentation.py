"""Turns studio spectra into those of other voices, rooms and phones."""

import numpy as np
import scipy.fft
import torch
from scipy.ndimage import gaussian_filter, minimum_filter1d, uniform_filter1d
from scipy.signal import lfilter
from scipy.special import expit

from dataset import SILENCE_STATE
from features import BIN_COUNT, MEL_COUNT, MEL_FILTERS, normalize_mel_power
from retiming import draw_log_uniform

# Cepstral coefficients below 1.75 ms describe the vocal tract and exclude the pitch harmonics.
ENVELOPE_BASIS = scipy.fft.dct(np.eye(BIN_COUNT, dtype=np.float32), norm="ortho")[:, :28].copy()


def convert_decibels(decibels: float | np.ndarray) -> float | np.ndarray:
    return 10 ** (decibels / 10)


def draw_curve(generator: np.random.Generator, length: int, knot_count: int) -> np.ndarray:
    """Returns a piecewise linear curve through standard normal knots."""
    knots = generator.standard_normal(knot_count)
    return np.interp(np.linspace(0, knot_count - 1, length), np.arange(knot_count), knots)


def stretch_frequency_axis(rows: np.ndarray, factor: float | np.ndarray) -> np.ndarray:
    last_bin = BIN_COUNT - 1.001
    positions = last_bin - np.abs(last_bin - np.arange(BIN_COUNT) / factor)
    lower_bins = positions.astype(int)
    fractions = (positions - lower_bins).astype(np.float32)
    return rows[:, lower_bins] * (1 - fractions) + rows[:, lower_bins + 1] * fractions


def change_voice(
    power_spectra: np.ndarray, max_formant_factor: float, generator: np.random.Generator
) -> np.ndarray:
    """Scales formants and pitch by separate factors and returns mel power."""
    formant_factor = draw_log_uniform(generator, 0.88, max_formant_factor)
    pitch_factor = formant_factor * draw_log_uniform(generator, 0.62, max_formant_factor)
    formant_factors = formant_factor * (1 + 0.035 * draw_curve(generator, BIN_COUNT, 8))
    log_spectra = np.log(power_spectra + 1e-9)
    cepstra = log_spectra @ ENVELOPE_BASIS
    excitation = stretch_frequency_axis(log_spectra - cepstra @ ENVELOPE_BASIS.T, pitch_factor)
    envelope = cepstra @ stretch_frequency_axis(ENVELOPE_BASIS.T, formant_factors)
    return np.exp(envelope + excitation * generator.uniform(0.7, 1.1)) @ MEL_FILTERS


def compute_reverb_tail(mel_power: np.ndarray, decay: float, delay: int) -> np.ndarray:
    return lfilter([0] * delay + [1 - decay], [1, -decay], mel_power, axis=0)


def remove_studio_effects(
    mel_power: np.ndarray, states: np.ndarray, generator: np.random.Generator
) -> np.ndarray:
    """Subtracts the reverb tail, silences the pauses and undoes dynamic range compression."""
    tail = compute_reverb_tail(mel_power, generator.uniform(0.85, 0.96), delay=4)
    floor = mel_power * draw_log_uniform(generator, 0.05, 0.3)
    mel_power = np.maximum(mel_power - generator.uniform(0.02, 0.35) * tail, floor)
    level = mel_power.sum(axis=1, keepdims=True) + 1e-12
    mel_power *= (level / level.mean()) ** generator.uniform(0, 0.35)
    mel_power *= (mel_power / (mel_power.mean(axis=0) + 1e-12)) ** generator.uniform(0, 0.4)
    mel_power[np.repeat(states == SILENCE_STATE, 2)] *= draw_log_uniform(generator, 0.03, 1)
    return mel_power


def add_room(mel_power: np.ndarray, generator: np.random.Generator) -> np.ndarray:
    """Varies the loudness over time and adds reverb, from a small room's to a mosque's."""
    knot_count = generator.integers(3, 14)
    loudness = generator.triangular(0, 2, 12) * draw_curve(generator, len(mel_power), knot_count)
    mel_power = mel_power * convert_decibels(loudness)[:, None]
    if generator.random() < 0.35:
        tail = compute_reverb_tail(mel_power, 1 - draw_log_uniform(generator, 0.03, 0.45), delay=2)
        fluctuation = generator.lognormal(0, 0.4, tail.shape)
        mel_power += draw_log_uniform(generator, 0.03, 0.8) * tail * fluctuation
    return mel_power


def add_noise(
    mel_power: np.ndarray, noise_power: np.ndarray, generator: np.random.Generator
) -> np.ndarray:
    """Adds `noise_power` with a random spectrum and level, and sometimes handling clicks."""
    speech_spectrum = mel_power.mean(axis=0) + 1e-9
    spectrum = speech_spectrum ** generator.triangular(0, 1, 1)
    spectrum *= convert_decibels(5 * draw_curve(generator, MEL_COUNT, 6))
    noise_power = noise_power / (noise_power.mean(axis=0) + 1e-12) * spectrum / spectrum.sum()
    levels = generator.uniform(0, 3) * draw_curve(generator, len(mel_power), 10)
    gains = convert_decibels(levels - generator.uniform(3, 58))
    if generator.random() < 0.2:
        is_click = generator.random(len(gains)) < draw_log_uniform(generator, 0.005, 0.12)
        impulses = is_click * draw_log_uniform(generator, 0.01, 1.5)
        gains += lfilter([1, 0.5], [1, -generator.uniform(0, 0.5)], impulses)
    return mel_power + noise_power * speech_spectrum.sum() * gains[:, None]


def suppress_noise(mel_power: np.ndarray, generator: np.random.Generator) -> np.ndarray:
    """Imitates a phone's noise suppression, which also fades a held vowel as if it were noise."""
    size = 2 * generator.integers(8, 20) + 1
    steady_power = minimum_filter1d(mel_power, size, axis=0, origin=size // 2)
    threshold = compute_reverb_tail(steady_power, 0.85, delay=0) * draw_log_uniform(
        generator, 2, 25
    )
    gains = (mel_power / (mel_power + threshold)) ** 2
    return mel_power * np.maximum(gains, draw_log_uniform(generator, 0.003, 0.1))


def gate_spectrum(mel_power: np.ndarray, generator: np.random.Generator) -> np.ndarray:
    """Imitates a spectral gate, which keeps only what rises above its band's recent mean."""
    magnitudes = np.sqrt(mel_power)
    ratios = magnitudes / (uniform_filter1d(magnitudes, 200, axis=0) + 1e-12)
    ratios *= generator.lognormal(0, 0.25, ratios.shape)
    gains = expit(generator.uniform(3, 9) * (ratios - generator.uniform(0.8, 2.6)))
    gains = gaussian_filter(gains, (generator.uniform(1, 2.5), generator.uniform(1, 3)))
    return mel_power * (gains + draw_log_uniform(generator, 0.002, 0.05)) ** 2


def apply_phone_processing(mel_power: np.ndarray, generator: np.random.Generator) -> np.ndarray:
    """Imitates noise suppression, automatic gain control, a lossy codec and a narrow band."""
    if generator.random() < 0.2:
        mel_power = suppress_noise(mel_power, generator)
    elif generator.random() < 0.17:
        mel_power = gate_spectrum(mel_power, generator)
    if generator.random() < 0.15:
        level = compute_reverb_tail(mel_power.sum(axis=1, keepdims=True), 0.85, delay=0)
        mel_power = mel_power / (level / level.mean() + 0.01) ** generator.uniform(0.2, 0.7)
    if generator.random() < 0.25:
        mel_power = mel_power * generator.lognormal(0, generator.uniform(0, 0.5), mel_power.shape)
    if generator.random() < 0.15:
        bands_above_cutoff = np.maximum(0, np.arange(MEL_COUNT) - generator.integers(27, 38))
        mel_power = mel_power * convert_decibels(-25.0 * bands_above_cutoff)
        floor = mel_power.mean() * draw_log_uniform(generator, 1e-10, 1e-5)
        mel_power += floor * generator.lognormal(0, 0.4, mel_power.shape)
    return mel_power


def compute_perturbed_features(
    mel_power: np.ndarray, generator: np.random.Generator
) -> torch.Tensor:
    """Normalizes a chunk as if it were part of a longer recording, and masks some bands."""
    mean_spectrum = mel_power.mean(axis=0) + 1e-12
    offsets = generator.triangular(-7, 0, 12) + 2 * draw_curve(generator, MEL_COUNT, 8)
    recording_spectrum = mean_spectrum * convert_decibels(offsets)
    features = normalize_mel_power(
        torch.tensor(mel_power, dtype=torch.float32),
        torch.tensor(recording_spectrum, dtype=torch.float32),
    )
    first_band = generator.integers(MEL_COUNT)
    features[:, first_band : first_band + generator.integers(-4, 5).clip(0)] = 0
    return features
