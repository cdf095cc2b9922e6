"""Builds the speech model once per machine.

`python -m daycatch.readers.audio.model_cache` builds it ahead of the first voice note.
"""

import hashlib
from dataclasses import dataclass
from importlib.metadata import version
from pathlib import Path
from tempfile import TemporaryDirectory

from platformdirs import user_cache_path
from pocketsphinx import NGramModel

from daycatch.readers.audio import grammar, language_model, pronunciations

TRAINING_SENTENCE_COUNT = 100_000


@dataclass(frozen=True)
class SpeechModel:
    language_model_path: Path
    dictionary_path: Path


def ensure_speech_model() -> SpeechModel:
    """Return the model in the user's cache directory, building it first if it is missing."""
    cache_directory = user_cache_path("daycatch", ensure_exists=True)
    model = _get_model_paths(cache_directory)
    if not (model.language_model_path.exists() and model.dictionary_path.exists()):
        # Each rename is atomic and the build is deterministic, so workers may build concurrently.
        with TemporaryDirectory(dir=cache_directory) as build_directory:
            built_model = _build_speech_model(Path(build_directory))
            built_model.dictionary_path.replace(model.dictionary_path)
            built_model.language_model_path.replace(model.language_model_path)
    return model


def _get_model_paths(directory: Path) -> SpeechModel:
    source_files = (__file__, grammar.__file__, language_model.__file__, pronunciations.__file__)
    digest = hashlib.sha256(version("pocketsphinx").encode())
    for path in [*map(Path, source_files), *sorted(grammar.DATA_DIRECTORY.iterdir())]:
        digest.update(path.read_bytes())
    stem = f"speech-{digest.hexdigest()[:16]}"
    return SpeechModel(directory / f"{stem}.lm.bin", directory / f"{stem}.dict")


def _build_speech_model(output_directory: Path) -> SpeechModel:
    model = _get_model_paths(output_directory)
    dictionary = pronunciations.load_pronunciations()
    sentences = grammar.load_grammar().generate_sentences(TRAINING_SENTENCE_COUNT)
    trigram_model = language_model.estimate_language_model(sentences, dictionary)

    dictionary_lines = pronunciations.format_dictionary_lines(trigram_model.vocabulary, dictionary)
    model.dictionary_path.write_text("".join(dictionary_lines), "utf-8")
    arpa_path = output_directory / "model.arpa"
    arpa_path.write_text("".join(trigram_model.format_arpa_lines()), "utf-8")
    NGramModel.readfile(str(arpa_path)).write(str(model.language_model_path))
    return model


if __name__ == "__main__":
    print(ensure_speech_model().language_model_path)
