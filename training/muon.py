"""The Muon optimizer in float32.

torch.optim.Muon takes only 2-D weights and computes in bfloat16, which most CPUs emulate.
"""

from collections.abc import Iterable

import torch

MOMENTUM = 0.88
WEIGHT_DECAY = 0.04
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_ITERATION_COUNT = 4


def orthogonalize_matrix(matrix: torch.Tensor) -> torch.Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_ITERATION_COUNT):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, parameters: Iterable[torch.Tensor], learning_rate: float) -> None:
        super().__init__(parameters, {"lr": learning_rate})

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for weight in group["params"]:
                momentum = self.state[weight].setdefault("momentum", torch.zeros_like(weight))
                momentum.lerp_(weight.grad, 1 - MOMENTUM)
                update = orthogonalize_matrix(weight.grad.lerp(momentum, MOMENTUM).flatten(1))
                weight.sub_(update.reshape_as(weight) + WEIGHT_DECAY * weight, alpha=group["lr"])
