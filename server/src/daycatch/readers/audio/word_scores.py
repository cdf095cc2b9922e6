"""Derives the probability of each recognized word from the decoder's lattice."""

import re
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from pocketsphinx import Lattice

_NODE_PATTERN = re.compile(r"^I=(\d+)\tt=(\S+)\tW=(\S+)", re.MULTILINE)
_LINK_PATTERN = re.compile(r"^J=\d+\tS=(\d+)\tE=(\d+)\t.*p=(\S+)", re.MULTILINE)


@dataclass(frozen=True, slots=True)
class _Hypothesis:
    start_seconds: float
    end_seconds: float
    probability: float


class WordScores:
    """The decoder's own score covers one alignment of a word; this sums all its alignments."""

    def __init__(self, lattice: Lattice) -> None:
        # The Python binding exposes the links of a lattice only through a file.
        with TemporaryDirectory() as directory:
            path = Path(directory, "lattice.htk")
            lattice.write_htk(str(path))
            text = path.read_text("utf-8")
        nodes = {index: (float(time), word) for index, time, word in _NODE_PATTERN.findall(text)}
        self._hypotheses_by_word = defaultdict(list)
        for start_index, end_index, probability in _LINK_PATTERN.findall(text):
            start_seconds, word = nodes[start_index]
            end_seconds, _ = nodes[end_index]
            hypothesis = _Hypothesis(start_seconds, end_seconds, float(probability))
            self._hypotheses_by_word[word].append(hypothesis)

    def get_score(self, word: str, seconds: float) -> float:
        """Return the probability that `word` is being spoken at time `seconds`."""
        total_probability = sum(
            hypothesis.probability
            for hypothesis in self._hypotheses_by_word[word]
            if hypothesis.start_seconds <= seconds < hypothesis.end_seconds
        )
        return min(total_probability, 1.0)
