"""Samples training sentences from the grammar in `data/`."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from random import Random

DATA_DIRECTORY = Path(__file__).with_name("data")
POSSESSIVE_SUFFIX = "'s"

_START_SYMBOL = "<note>"


@dataclass(frozen=True)
class Grammar:
    """`rules` maps a symbol to its alternatives, each repeated as often as its weight."""

    rules: dict[str, list[list[str]]]

    def generate_sentences(self, sentence_count: int) -> Iterator[list[str]]:
        """Yield lists of lowercase words, the same ones on every call."""
        random = Random(0)
        for _ in range(sentence_count):
            sentence = " ".join(self._sample_words(random)).lower()
            yield sentence.replace(f" {POSSESSIVE_SUFFIX}", POSSESSIVE_SUFFIX).split()

    def find_proper_nouns(self) -> dict[str, str]:
        """Map the lowercase form of each word that is always capitalized to its spelling."""
        words = {
            symbol.removesuffix("?")
            for alternatives in self.rules.values()
            for alternative in alternatives
            for symbol in alternative
        }
        return {
            word.lower() + suffix: word + suffix
            for word in words
            if word.lower() not in words
            for suffix in ("", POSSESSIVE_SUFFIX)
        }

    def _sample_words(self, random: Random) -> Iterator[str]:
        stack = [_START_SYMBOL]
        while stack:
            symbol = stack.pop()
            if symbol.endswith("?"):
                if random.random() < 0.5:
                    stack.append(symbol.removesuffix("?"))
            elif symbol.startswith("<"):
                stack.extend(reversed(random.choice(self.rules[symbol])))
            else:
                yield symbol


def load_grammar() -> Grammar:
    rules = {}
    for path in DATA_DIRECTORY.glob("*.toml"):
        for name, definition in tomllib.loads(path.read_text("utf-8")).items():
            rules[f"<{name}>"] = _parse_alternatives(definition)
    return Grammar(rules)


def _parse_alternatives(definition: str) -> list[list[str]]:
    alternatives = []
    for alternative in definition.split("|"):
        symbols = alternative.split()
        weight = int(symbols.pop(0)) if symbols[0].isdigit() else 1
        alternatives += [symbols] * weight
    return alternatives
