"""The phonemes of each word that the speech engine can recognize."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path

from pocketsphinx import Config

from daycatch.readers.audio.grammar import DATA_DIRECTORY, POSSESSIVE_SUFFIX

_SIBILANTS = {"S", "Z", "SH", "ZH", "CH", "JH"}
_VOICELESS_CONSONANTS = {"P", "T", "K", "F", "TH"}

Pronunciations = dict[str, list[str]]


def load_pronunciations() -> Pronunciations:
    """Read PocketSphinx's dictionary and our additions to it."""
    pronunciations = defaultdict(list)
    for path in (Path(Config()["dict"]), DATA_DIRECTORY / "pronunciations.dict"):
        for line in path.read_text("utf-8").splitlines():
            entry, phonemes = line.split(maxsplit=1)
            pronunciations[strip_variant_number(entry)].append(phonemes)
    return dict(pronunciations)


def format_dictionary_lines(words: Iterable[str], pronunciations: Pronunciations) -> Iterator[str]:
    """Raises `KeyError` for a word that `data/pronunciations.dict` has to define."""
    for word in sorted(words):
        variants = pronunciations.get(word) or [
            _add_possessive_ending(phonemes)
            for phonemes in pronunciations[word.removesuffix(POSSESSIVE_SUFFIX)]
        ]
        for number, phonemes in enumerate(variants, start=1):
            yield f"{word} {phonemes}\n" if number == 1 else f"{word}({number}) {phonemes}\n"


def strip_variant_number(entry: str) -> str:
    """Return the word of a dictionary entry such as "tuesday(2)"."""
    return entry.partition("(")[0]


def _add_possessive_ending(phonemes: str) -> str:
    last_phoneme = phonemes.split()[-1]
    if last_phoneme in _SIBILANTS:
        return f"{phonemes} IH Z"
    return f"{phonemes} S" if last_phoneme in _VOICELESS_CONSONANTS else f"{phonemes} Z"
