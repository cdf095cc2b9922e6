"""Applies a layer of rules in one left-to-right pass, in which the longest match wins."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from itertools import product
from typing import NamedTuple

from daycatch.extraction.tokenizer import tokenize_text
from daycatch.extraction.tokens import Token, Tokens, get_token, merge_tokens

Key = str | type
Element = Key | frozenset[Key]


@dataclass(frozen=True)
class Maybe:
    """An optional element of a pattern."""

    element: Element


class Match(NamedTuple):
    """The matched slice `tokens[start:end]`, from which a guard inspects its neighbors."""

    tokens: Tokens
    start: int
    end: int

    @property
    def first(self) -> Token:
        return self.tokens[self.start]

    @property
    def last(self) -> Token:
        return self.tokens[self.end - 1]

    def get_previous(self, distance: int = 1) -> Token:
        return get_token(self.tokens, self.start - distance)

    def get_next(self, distance: int = 1) -> Token:
        return get_token(self.tokens, self.end - 1 + distance)


@dataclass(frozen=True)
class Rule:
    """A pattern element is a word, a node type, or a set of either.

    `build_node` receives one argument per node element (None for an absent `Maybe`) and returns
    None to reject the match. `guard` rejects a match because of its neighbors.
    """

    pattern: tuple[Element | Maybe, ...]
    build_node: Callable[..., object]
    guard: Callable[[Match], bool] | None = None


@dataclass
class _State:
    """A trie node. Each accepted rule is paired with the token offsets of its arguments."""

    children: dict[Element, "_State"] = field(default_factory=dict)
    transitions: dict[Key, list["_State"]] = field(default_factory=dict)
    accepted: list[tuple[Rule, list[int | None]]] = field(default_factory=list)

    def add_child(self, element: Element) -> "_State":
        if element not in self.children:
            self.children[element] = _State()
            for key in _list_keys(element):
                self.transitions.setdefault(key, []).append(self.children[element])
        return self.children[element]


class Layer:
    def __init__(self, *rule_groups: Iterable[Rule]) -> None:
        self._root = _State()
        for rules in rule_groups:
            for rule in rules:
                self._add_rule(rule)

    def __call__(self, tokens: Tokens) -> Tokens:
        first_keys = self._root.transitions
        output: list[Token] = []
        position = 0
        for start in [index for index, token in enumerate(tokens) if token.key in first_keys]:
            if start >= position and (
                result := self._match_longest(self._root, tokens, start, start)
            ):
                end, node = result
                output += tokens[position:start]
                output.append(merge_tokens(tokens[start:end], node))
                position = end
        return [*output, *tokens[position:]] if output else tokens

    def _add_rule(self, rule: Rule) -> None:
        choices = [(True, False) if isinstance(item, Maybe) else (True,) for item in rule.pattern]
        for presence in product(*choices):
            state, length = self._root, 0
            offsets: list[int | None] = []
            for item, is_present in zip(rule.pattern, presence, strict=True):
                element = item.element if isinstance(item, Maybe) else item
                if all(isinstance(key, type) for key in _list_keys(element)):
                    offsets.append(length if is_present else None)
                if is_present:
                    state, length = state.add_child(element), length + 1
            state.accepted.append((rule, offsets))

    def _match_longest(
        self, state: _State, tokens: Tokens, start: int, end: int
    ) -> tuple[int, object] | None:
        """Return the end index and node of the longest match that passes through `state`."""
        longest = None
        if end < len(tokens):
            for child in state.transitions.get(tokens[end].key, ()):
                result = self._match_longest(child, tokens, start, end + 1)
                if result and (longest is None or result[0] > longest[0]):
                    longest = result
        if longest:
            return longest
        for rule, offsets in state.accepted:
            if rule.guard is None or rule.guard(Match(tokens, start, end)):
                nodes = [None if item is None else tokens[start + item].node for item in offsets]
                if (node := rule.build_node(*nodes)) is not None:
                    return end, node
        return None


def match_any(*keys: Key) -> frozenset[Key]:
    return frozenset(keys)


def build_phrase_rules(
    nodes_by_phrase: Mapping[str, object], guard: Callable[[Match], bool] | None = None
) -> list[Rule]:
    """Return one rule per lexicon phrase."""
    return [
        Rule(tuple(token.key for token in tokenize_text(phrase)), lambda node=node: node, guard)
        for phrase, node in nodes_by_phrase.items()
    ]


def _list_keys(element: Element) -> Iterable[Key]:
    return element if isinstance(element, frozenset) else (element,)
