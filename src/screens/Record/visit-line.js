import {designerNameOr, dotted} from '../../i18n/phrases.js';

export const visitLineOf = ({t, format}, record) =>
  dotted([
    format.date(record.visitedAt),
    `${designerNameOr(t, record.designerName)}, ${record.salonName}`,
    format.won(record.price),
  ]);
