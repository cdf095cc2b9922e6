"""Words and marks that start a new clause."""

from daycatch.extraction.tokens import CELL_BREAK

# These always start a clause.
HARD_SEPARATORS = frozenset({";", "but", "so", "because", "however", "although"})
PROPOSAL_OPENINGS = frozenset({("how", "about"), ("what", "about"), (",", "could"), (",", "can")})
# These start a clause between two dates or two times; an earlier group takes precedence.
SOFT_SEPARATOR_GROUPS = (
    frozenset({"then", "also", "plus", "followed", "or"}),
    frozenset({",", "•", "·"}),
    frozenset({"and", "&", "+", "/"}),
    frozenset({"(", ")", "-", CELL_BREAK}),
)
SOFT_SEPARATORS = frozenset().union(*SOFT_SEPARATOR_GROUPS)
CONJUNCTION_SEPARATORS = SOFT_SEPARATOR_GROUPS[0] | SOFT_SEPARATOR_GROUPS[2]
