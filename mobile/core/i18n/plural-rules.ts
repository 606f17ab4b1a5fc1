// Hermes has no Intl.PluralRules, and without it i18next picks wrong plurals.
import "intl-pluralrules";
