export interface AlertParagraph {
  label: string | null;
  text: string;
}

/** The NWS labels a paragraph as in "* WHAT...Strong winds" or "HAZARD...Large hail". */
const LABEL_PATTERN = /^(?:\* )?([A-Z][A-Z ]{2,24})\.\.\.\s*(?=\S)/;

export function splitAlertText(alertText: string): AlertParagraph[] {
  return alertText.split(/\n{2,}/).map((paragraph) => ({
    label: LABEL_PATTERN.exec(paragraph)?.[1] ?? null,
    text: paragraph.replace(LABEL_PATTERN, '').replace(/^\* /, ''),
  }));
}
