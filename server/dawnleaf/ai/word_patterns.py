"""Regular expression classes for the characters that continue a word."""

HAN_AND_HANGUL = r"\u3005\u3400-\u9fff\uac00-\ud7af"
# Thai, Japanese, Chinese and Korean put no space between a name and the next word or particle,
# so their letters do not continue a word.
UNSPACED_SCRIPTS = rf"\u0e00-\u0e7f\u3040-\u30ff{HAN_AND_HANGUL}"
LETTER = rf"[^\W\d_{UNSPACED_SCRIPTS}]"
ALPHANUMERIC = rf"[^\W{UNSPACED_SCRIPTS}]"
