// Brings the first visible `words` to the top of whatever scrolls them.
export const scrollTo = (phone, words) =>
  phone.page
    .getByText(words, {exact: true})
    .filter({visible: true})
    .first()
    .evaluate(element => element.scrollIntoView());
