// What a saved item shows, as JSON: null once it is hidden, retired or gone.
import {sql} from 'drizzle-orm';
import {portfolioItems} from '../../db/schema/portfolio.js';
import {
  isReadableAdvice,
  isShown,
  isVisibleDesigner,
  isVisibleDesignerId,
} from '../../db/visibility.js';

// For blanking them in a question that others may read. They are never sent.
export const namesOfAsker = sql`(
  select json_build_object('displayName', display_name, 'legalName', legal_name)
  from users where users.id = consultations.customer_id)`;

export const SUBJECTS = {
  style: id => sql`(
    select json_build_object('title', title, 'titleKo', title_ko, 'photoId', photo_ids[1],
      'category', category, 'hasVideo', video_id is not null)
    from styles where styles.id = ${id} and retired_at is null)`,

  work: id => sql`(
    select json_build_object('title', title, 'photoId', photo_ids[1]) from portfolio_items
    where portfolio_items.id = ${id} and ${isShown(portfolioItems.moderation)}
      and ${isVisibleDesignerId(sql`portfolio_items.designer_id`)})`,

  designer: id => sql`(
    select json_build_object('displayName', display_name, 'photoId', photo_id, 'salonName', salon_name,
      'regionCode', designer_profiles.region_code, 'ratingAvg', rating_avg, 'reviewCount', review_count)
    from designer_profiles join users on users.id = designer_profiles.user_id
    where users.id = ${id} and ${isVisibleDesigner})`,

  consultation: id => sql`(
    select json_build_object('question', question, 'answerCount', answer_count,
      'asker', ${namesOfAsker})
    from consultations where consultations.id = ${id} and ${isReadableAdvice})`,
};
