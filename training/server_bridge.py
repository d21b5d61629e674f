"""Reads phonemes, texts and pronunciations from the server's TypeScript code."""

import json
import subprocess

from dataset import BACKEND_DIRECTORY


def query_server(*arguments: str, standard_input: str = "") -> list:
    result = subprocess.run(
        ["node", "--import", "tsx", "evaluation/printTrainingInput.ts", *arguments],
        cwd=BACKEND_DIRECTORY,
        input=standard_input,
        stdout=subprocess.PIPE,
        encoding="utf-8",
        check=True,
    )
    return json.loads(result.stdout)


def phonemize_texts(texts: list[str]) -> list[list[list[list[str]]]]:
    """Returns `Utterance.words` for each text."""
    return query_server("pronunciations", standard_input=json.dumps(texts))
