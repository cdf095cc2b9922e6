"""Typical character widths of Latin typefaces, in em."""

DEFAULT_WIDTH = 0.52
CAPITAL_WIDTH = 0.66
CHARACTER_WIDTHS = (
    dict.fromkeys("Iijl.,:;'’!|·", 0.26)
    | dict.fromkeys("frt-/()", 0.34)
    | dict.fromkeys("0123456789", 0.56)
    | dict.fromkeys("mw", 0.78)
    | dict.fromkeys("MW@%—", 0.9)
)


def estimate_em_width(text: str) -> float:
    return sum(
        CHARACTER_WIDTHS.get(character, CAPITAL_WIDTH if character.isupper() else DEFAULT_WIDTH)
        for character in text
    )
