import pytest

from daycatch.readers.audio import grammar, language_model, model_cache
from daycatch.readers.audio.grammar import Grammar
from daycatch.readers.audio.language_model import estimate_language_model
from daycatch.readers.audio.model_cache import ensure_speech_model
from daycatch.readers.audio.pronunciations import format_dictionary_lines


@pytest.fixture
def cache_directory(tmp_path, monkeypatch):
    directory = tmp_path / "cache"
    directory.mkdir()
    monkeypatch.setattr(model_cache, "user_cache_path", lambda *_, **__: directory)
    return directory


@pytest.fixture
def grammar_path(tmp_path, monkeypatch, cache_directory):
    """Replace the model's inputs with ones that build in a moment."""
    directory = tmp_path / "data"
    directory.mkdir()
    (directory / "pronunciations.dict").touch()
    (directory / "grammar.toml").write_text('note = "swim today"')
    monkeypatch.setattr(grammar, "DATA_DIRECTORY", directory)
    monkeypatch.setattr(model_cache, "TRAINING_SENTENCE_COUNT", 10)
    monkeypatch.setattr(language_model, "GENERAL_BIGRAM_VOCABULARY_SIZE", 10)
    return directory / "grammar.toml"


def test_grammar_expands_rules_options_and_possessives():
    rules = {"<note>": [["<name>", "'s", "big?", "party"]], "<name>": [["Mia"]]}

    sentences = {" ".join(words) for words in Grammar(rules).generate_sentences(20)}

    assert sentences == {"mia's party", "mia's big party"}


def test_word_that_also_occurs_in_lowercase_is_not_proper_noun():
    proper_nouns = Grammar({"<note>": [["Mia", "Park", "park"]]}).find_proper_nouns()

    assert proper_nouns == {"mia": "Mia", "mia's": "Mia's"}


@pytest.mark.parametrize(
    ("phonemes", "expected_ending"), [("M IY AH", "Z"), ("JH AE K", "S"), ("M AE K S", "IH Z")]
)
def test_possessive_ending_follows_last_phoneme(phonemes, expected_ending):
    lines = format_dictionary_lines(["name's"], {"name": [phonemes]})

    assert list(lines) == [f"name's {phonemes} {expected_ending}\n"]


def test_language_model_includes_words_outside_grammar():
    model = estimate_language_model([["swim", "today"]], ["swim", "today", "volcano"])

    assert model.vocabulary == {"swim", "today", "volcano"}


@pytest.mark.usefixtures("grammar_path")
def test_cached_model_is_not_rebuilt():
    expected_inode = ensure_speech_model().language_model_path.stat().st_ino

    assert ensure_speech_model().language_model_path.stat().st_ino == expected_inode


def test_changed_grammar_rebuilds_model(grammar_path):
    ensure_speech_model()
    grammar_path.write_text('note = "playdate today"')

    assert "playdate" in ensure_speech_model().dictionary_path.read_text()


def test_failed_build_leaves_cache_empty(grammar_path, cache_directory):
    grammar_path.write_text('note = "zzyzzq today"')

    with pytest.raises(KeyError, match="zzyzzq"):
        ensure_speech_model()

    assert list(cache_directory.iterdir()) == []
