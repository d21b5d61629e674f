"""Steps 3 and 5: trains the network on the current labels for a fixed time.

Single-threaded processes update one shared copy of the weights without locks (Hogwild).
"""

import argparse
import time

import torch
from torch.optim.lr_scheduler import LambdaLR

from batches import BatchSampler
from dataset import CHECKPOINT_PATH
from muon import Muon
from network import AcousticNetwork, load_network

BATCH_SIZE = 32
MUON_LEARNING_RATE = 0.02
ADAM_LEARNING_RATE = 0.003
WARMUP_STEP_COUNT = 20
CHECKPOINT_STEP_COUNT = 40


def run_worker(
    rank: int, network: AcousticNetwork, duration_seconds: float, rate_scale: float
) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    sampler = BatchSampler()
    hidden_weights = [
        module.weight
        for module in network.modules()
        if isinstance(module, torch.nn.Conv2d) and module.bias is None
    ]
    other_weights = [item for item in network.parameters() if item not in set(hidden_weights)]
    optimizers = [
        Muon(hidden_weights, MUON_LEARNING_RATE),
        torch.optim.AdamW(other_weights, ADAM_LEARNING_RATE, betas=(0.8, 0.98)),
    ]
    deadline = time.monotonic() + duration_seconds

    def get_rate_factor(step: int) -> float:
        remaining_share = max(0, deadline - time.monotonic()) / duration_seconds
        return rate_scale * min((step + 1) / WARMUP_STEP_COUNT, remaining_share)

    schedulers = [LambdaLR(optimizer, get_rate_factor) for optimizer in optimizers]
    losses = []
    while time.monotonic() < deadline:
        features, states = sampler.draw_batch(BATCH_SIZE)
        loss = torch.nn.functional.cross_entropy(network(features), states)
        network.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 2, error_if_nonfinite=True)
        for optimizer, scheduler in zip(optimizers, schedulers, strict=True):
            optimizer.step()
            scheduler.step()
        losses.append(loss.item())
        if rank == 0 and len(losses) % CHECKPOINT_STEP_COUNT == 0:
            mean_loss = sum(losses[-CHECKPOINT_STEP_COUNT:]) / CHECKPOINT_STEP_COUNT
            print(f"{time.strftime('%X')} step {len(losses)}: loss {mean_loss:.3f}", flush=True)
            torch.save(network.state_dict(), CHECKPOINT_PATH)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--processes", type=int, default=2)
    parser.add_argument("--resume", action="store_true", help="start from the last checkpoint")
    parser.add_argument("--rate-scale", type=float, default=1, help="scales the learning rates")
    arguments = parser.parse_args()

    network = load_network() if arguments.resume else AcousticNetwork()
    network.share_memory()
    torch.multiprocessing.spawn(
        run_worker, (network, arguments.minutes * 60, arguments.rate_scale), arguments.processes
    )
    torch.save(network.state_dict(), CHECKPOINT_PATH)


if __name__ == "__main__":
    main()
