"""Estimates a trigram model of spoken plans, mixed with general English so any title can occur."""

import math
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from heapq import nlargest

from pocketsphinx import Config, LogMath, NGramModel

SENTENCE_START = "<s>"
SENTENCE_END = "</s>"

GENERAL_VOCABULARY_SIZE = 20_000
GENERAL_BIGRAM_VOCABULARY_SIZE = 1_500
GENERAL_UNIGRAM_WEIGHT = 0.6
GENERAL_BIGRAM_WEIGHT = 0.3
MIN_TRIGRAM_BACKOFF = 0.2

NGram = tuple[str, ...]
Distribution = dict[str, float]


@dataclass(frozen=True)
class LanguageModel:
    """A backoff model. Both fields are keyed by a history of zero, one or two words."""

    distributions: dict[NGram, Distribution]
    backoff_weights: dict[NGram, float]

    @property
    def vocabulary(self) -> set[str]:
        return self.distributions[()].keys() - {SENTENCE_START, SENTENCE_END}

    def format_arpa_lines(self) -> Iterator[str]:
        lines_by_order = defaultdict(list)
        for history, distribution in self.distributions.items():
            for word, probability in distribution.items():
                ngram = (*history, word)
                log_backoff = math.log10(self.backoff_weights.get(ngram, 1))
                line = f"{math.log10(probability):.4f} {' '.join(ngram)}"
                lines_by_order[len(ngram)].append(
                    f"{line} {log_backoff:.4f}\n" if len(ngram) < 3 else f"{line}\n"
                )
        yield "\\data\\\n"
        for order, lines in lines_by_order.items():
            yield f"ngram {order}={len(lines)}\n"
        for order, lines in lines_by_order.items():
            yield f"\n\\{order}-grams:\n"
            yield from lines
        yield "\n\\end\\\n"


class GeneralModel:
    """PocketSphinx's model of general English, which can be queried but not enumerated."""

    def __init__(self) -> None:
        self._model = NGramModel.readfile(Config()["lm"])
        self._log_math = LogMath()

    def get_distribution(self, words: Iterable[str], history: NGram = ()) -> Distribution:
        return {word: self._log_math.exp(self._model.prob([word, *history])) for word in words}


def estimate_language_model(
    sentences: Iterable[list[str]], dictionary_words: Collection[str]
) -> LanguageModel:
    counts = _count_ngrams(sentences)
    general_model = GeneralModel()
    general_unigrams = general_model.get_distribution([*dictionary_words, SENTENCE_END])
    ranked_words = nlargest(GENERAL_VOCABULARY_SIZE, general_unigrams, general_unigrams.__getitem__)
    unigrams = _interpolate(
        _normalize(counts[()]),
        {word: general_unigrams[word] for word in ranked_words},
        GENERAL_UNIGRAM_WEIGHT,
    )
    unigrams[SENTENCE_START] = 1e-99
    model = LanguageModel({(): unigrams}, {})
    _add_bigrams(model, counts, general_model, ranked_words[:GENERAL_BIGRAM_VOCABULARY_SIZE])
    _add_trigrams(model, counts)
    return model


def _count_ngrams(sentences: Iterable[list[str]]) -> dict[NGram, Counter[str]]:
    """Count the words that follow each history of zero, one or two words."""
    trigram_counts: Counter[NGram] = Counter()
    for sentence in sentences:
        words = [SENTENCE_START, *sentence, SENTENCE_END]
        trigram_counts[SENTENCE_START, sentence[0]] += 1
        trigram_counts.update(zip(words, words[1:], words[2:], strict=False))
    counts: dict[NGram, Counter[str]] = defaultdict(Counter)
    for ngram, count in trigram_counts.items():
        for index in range(len(ngram)):
            counts[ngram[index:-1]][ngram[-1]] += count
    return counts


def _add_bigrams(
    model: LanguageModel,
    counts: dict[NGram, Counter[str]],
    general_model: GeneralModel,
    common_words: list[str],
) -> None:
    unigrams = model.distributions[()]
    for previous_word in sorted({SENTENCE_START, *common_words, *counts[()]} - {SENTENCE_END}):
        history = (previous_word,)
        sampled = _normalize(counts[history])
        candidates = general_model.get_distribution([*common_words, *sampled], history)
        # Backing off to the unigram already covers a word that this history does not favor.
        general = {
            word: probability
            for word, probability in candidates.items()
            if probability > unigrams[word] or word in sampled
        }
        bigrams = _interpolate(
            sampled or {word: unigrams[word] for word in general},
            general,
            GENERAL_BIGRAM_WEIGHT if sampled else 1 - GENERAL_BIGRAM_WEIGHT,
        )
        model.distributions[history] = bigrams
        model.backoff_weights[history] = (1 - sum(bigrams.values())) / (
            1 - sum(unigrams[word] for word in bigrams)
        )


def _add_trigrams(model: LanguageModel, counts: dict[NGram, Counter[str]]) -> None:
    for history, word_counts in counts.items():
        if len(history) == 2:
            # Witten-Bell smoothing, with a floor because people also speak outside the grammar.
            unseen_share = len(word_counts) / (len(word_counts) + word_counts.total())
            backoff_weight = max(unseen_share, MIN_TRIGRAM_BACKOFF)
            bigrams = {word: model.distributions[history[1:]][word] for word in word_counts}
            trigrams = _interpolate(_normalize(word_counts), bigrams, backoff_weight)
            model.distributions[history] = trigrams
            model.backoff_weights[history] = backoff_weight


def _normalize(word_counts: Counter[str]) -> Distribution:
    total_count = word_counts.total()
    return {word: count / total_count for word, count in word_counts.items()}


def _interpolate(first: Distribution, second: Distribution, second_weight: float) -> Distribution:
    return {
        word: (1 - second_weight) * first.get(word, 0) + second_weight * second.get(word, 0)
        for word in first | second
    }
