"""The server's `Transcriber`: PocketSphinx with a language model of spoken plans."""

from threading import Lock

import numpy as np
from pocketsphinx import Decoder

from daycatch.readers.audio.grammar import load_grammar
from daycatch.readers.audio.model_cache import ensure_speech_model
from daycatch.readers.audio.preprocessing import contains_speech, prepare_samples
from daycatch.readers.audio.pronunciations import strip_variant_number
from daycatch.readers.audio.transcriber import RecognizedWord
from daycatch.readers.audio.word_scores import WordScores

FRAMES_PER_SECOND = 100
MAX_ACTIVE_HMM_COUNT = 3000
NOISE_PROBABILITY = 1e-4

# The decoder reports silence and noise as words such as "<sil>" and "[NOISE]".
_FILLER_PREFIXES = ("<", "[")


class SphinxTranscriber:
    def __init__(self) -> None:
        model = ensure_speech_model()
        self._decoder = Decoder(
            lm=str(model.language_model_path),
            dict=str(model.dictionary_path),
            maxhmmpf=MAX_ACTIVE_HMM_COUNT,
            fillprob=NOISE_PROBABILITY,
            loglevel="FATAL",
        )
        self._decoder_lock = Lock()
        self._proper_nouns = load_grammar().find_proper_nouns()

    def transcribe(self, pcm: bytes) -> list[RecognizedWord]:
        samples = np.frombuffer(pcm, np.int16).astype(np.float64)
        if not contains_speech(samples):
            return []
        with self._decoder_lock:
            # Without this reset, the previous recording's noise estimate changes the result.
            self._decoder.reinit_feat()
            self._decoder.start_utt()
            self._decoder.process_raw(prepare_samples(samples).tobytes(), full_utt=True)
            self._decoder.end_utt()
            return self._collect_words() if self._decoder.hyp() else []

    def _collect_words(self) -> list[RecognizedWord]:
        scores = WordScores(self._decoder.get_lattice())
        words = []
        for segment in self._decoder.seg():
            if not segment.word.startswith(_FILLER_PREFIXES):
                word = strip_variant_number(segment.word)
                middle_frame = (segment.start_frame + segment.end_frame) / 2
                score = scores.get_score(word, middle_frame / FRAMES_PER_SECOND)
                words.append(RecognizedWord(self._proper_nouns.get(word, word), score))
        return words
