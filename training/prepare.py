"""Step 1: decodes every source into work/ and looks up its pronunciations."""

import argparse
import json
from pathlib import Path

from dataset import PHONEMES_PATH, UTTERANCES_PATH
from server_bridge import query_server
from sources.recitations import prepare_recitations, read_training_rows
from sources.speech_commands import prepare_noise, prepare_speech_commands
from sources.speechocean import prepare_speechocean
from sources.synthetic import prepare_synthetic_speech
from sources.transcribed import prepare_transcribed_audio


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("speech_commands_directory", type=Path)
    parser.add_argument("speechocean_directory", type=Path)
    parser.add_argument("transcribed_directories", type=Path, nargs="+")
    arguments = parser.parse_args()

    verses = [row["text"] for row in read_training_rows(arguments.corpus_directory)]
    utterances = [
        *prepare_recitations(arguments.corpus_directory),
        *prepare_speech_commands(arguments.speech_commands_directory),
        *prepare_speechocean(arguments.speechocean_directory),
        *prepare_synthetic_speech(verses),
    ]
    for directory in arguments.transcribed_directories:
        utterances += prepare_transcribed_audio(directory)
    prepare_noise(arguments.speech_commands_directory)
    PHONEMES_PATH.write_text(json.dumps(query_server("phonemes")))
    UTTERANCES_PATH.write_text(json.dumps([vars(utterance) for utterance in utterances]))
    print(f"Prepared {len(utterances)} utterances")


if __name__ == "__main__":
    main()
