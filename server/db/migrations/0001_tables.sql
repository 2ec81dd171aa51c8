CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_up_denials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_up_tickets" (
	"ticket_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"identity_checks" jsonb,
	"identity" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_up_tickets_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"legal_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"verification_id" text NOT NULL,
	"verified_at" timestamp (3) with time zone NOT NULL,
	"gender" text DEFAULT 'unspecified' NOT NULL,
	"region_code" text NOT NULL,
	"language" text NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"wants_email" boolean DEFAULT true NOT NULL,
	"ad_tracking_opt_out" boolean DEFAULT false NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_verification_id_unique" UNIQUE("verification_id"),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('customer', 'designer', 'admin')),
	CONSTRAINT "users_gender" CHECK ("users"."gender" in ('female', 'male', 'other', 'unspecified'))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" uuid NOT NULL,
	"designer_id" uuid,
	"service_id" uuid NOT NULL,
	"slot_id" uuid,
	"services" jsonb NOT NULL,
	"total" integer NOT NULL,
	"salon_name" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"steps" jsonb NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"chase_at" timestamp (3) with time zone,
	"note" text DEFAULT '' NOT NULL,
	"profile_shared" boolean DEFAULT false NOT NULL,
	"records_shared" boolean DEFAULT false NOT NULL,
	"portfolio_item_id" uuid,
	"look_title" text,
	"suggestion_id" uuid,
	"idempotency_key" text,
	"request_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_status" CHECK ("bookings"."status" in ('pending', 'confirmed', 'declined', 'cancelled', 'completed', 'no_show'))
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"consultation_id" uuid NOT NULL,
	"designer_id" uuid NOT NULL,
	"text" text NOT NULL,
	"preview_photo_id" uuid,
	"preview_status" text DEFAULT 'none' NOT NULL,
	"preview_tries" integer DEFAULT 0 NOT NULL,
	"preview_started_at" timestamp (3) with time zone,
	"moderation" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answers_one_a_designer" UNIQUE("consultation_id","designer_id")
);
--> statement-breakpoint
CREATE TABLE "booking_suggestions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"answer_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"price" integer NOT NULL,
	"slot_ids" uuid[] DEFAULT '{}' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "borrowed_references" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"source_id" uuid
);
--> statement-breakpoint
CREATE TABLE "consultations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" uuid NOT NULL,
	"designer_id" uuid,
	"is_open_to_all" boolean NOT NULL,
	"is_by_adult" boolean NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"region_code" text NOT NULL,
	"question" text NOT NULL,
	"own_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"reference_photo_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"answer_count" integer DEFAULT 0 NOT NULL,
	"moderation" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"answer_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"moderation" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"consultation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_unread" boolean NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "thread_members_consultation_id_user_id_pk" PRIMARY KEY("consultation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "designer_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"photo_id" uuid,
	"bio" text DEFAULT '' NOT NULL,
	"salon_name" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"region_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"verification_status" text DEFAULT 'pending' NOT NULL,
	"licence_photo_id" uuid,
	"submitted_at" timestamp (3) with time zone,
	"rejection_reason" text,
	"moderation" text DEFAULT 'visible' NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"price_from" integer,
	CONSTRAINT "designer_profiles_status" CHECK ("designer_profiles"."verification_status" in ('pending', 'approved', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"designer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"price" integer NOT NULL,
	"duration_min" integer NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "services_type" CHECK ("services"."type" in ('cut', 'perm', 'colour', 'care'))
);
--> statement-breakpoint
CREATE TABLE "allergy_notes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"key_id" text NOT NULL,
	"text" text NOT NULL,
	"consented_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hair_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"length" text,
	"thickness" text,
	"volume" text,
	"curl" text,
	"scalp" text,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_views" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"viewed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profile_views_once" UNIQUE("booking_id","number")
);
--> statement-breakpoint
CREATE TABLE "treatments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"place" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"record_id" uuid
);
--> statement-breakpoint
CREATE TABLE "hair_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"designer_id" uuid,
	"salon_name" text NOT NULL,
	"visited_at" timestamp (3) with time zone NOT NULL,
	"services" jsonb NOT NULL,
	"service_types" text[] DEFAULT '{}' NOT NULL,
	"price" integer NOT NULL,
	"portfolio_item_id" uuid,
	"look_title" text,
	"formulas" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"products_used" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"before_photo_id" uuid,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"next_visit_weeks" integer,
	"due_on" date,
	"is_due_handled" boolean DEFAULT false NOT NULL,
	"detailed_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"own_note" text DEFAULT '' NOT NULL,
	"own_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"outcome" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hair_records_one_a_booking" UNIQUE("booking_id")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_id" uuid NOT NULL,
	"work" jsonb NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "publications_one_a_record" UNIQUE("record_id")
);
--> statement-breakpoint
CREATE TABLE "listing_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"card" json NOT NULL,
	"work_ids" uuid[] DEFAULT '{}' NOT NULL,
	"work_titles" text[] DEFAULT '{}' NOT NULL,
	"work_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"work_types" text[] DEFAULT '{}' NOT NULL,
	"work_keywords" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"rank" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"any_price" integer,
	"cut_price" integer,
	"perm_price" integer,
	"colour_price" integer,
	"care_price" integer,
	"region_code" text NOT NULL,
	"point" "cube" NOT NULL,
	"keywords" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"file_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"purpose" text,
	"subject_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"user_id" uuid,
	"target_type" text,
	"target_id" uuid,
	"reason" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"quote" text NOT NULL,
	"fingerprint" text NOT NULL,
	"reason" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"is_chased" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"kind" text NOT NULL,
	"subject_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_targets" (
	"token" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "portfolio_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"designer_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"caption" text DEFAULT '' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"before_photo_id" uuid,
	"style_tags" text[] DEFAULT '{}' NOT NULL,
	"length" text,
	"thickness" text,
	"volume" text,
	"curl" text,
	"keywords" text NOT NULL,
	"position" integer NOT NULL,
	"verified_booking_id" uuid,
	"moderation" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "portfolio_items_one_a_visit" UNIQUE("verified_booking_id")
);
--> statement-breakpoint
CREATE TABLE "review_summaries" (
	"designer_id" uuid PRIMARY KEY NOT NULL,
	"summary" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid,
	"designer_id" uuid NOT NULL,
	"customer_id" uuid,
	"rating" integer NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"keywords" text[] DEFAULT '{}' NOT NULL,
	"service_names" text NOT NULL,
	"service_types" text[] DEFAULT '{}' NOT NULL,
	"visit_number" integer NOT NULL,
	"length" text,
	"thickness" text,
	"volume" text,
	"curl" text,
	"moderation" text DEFAULT 'visible' NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"reply_moderation" text DEFAULT 'visible' NOT NULL,
	"replied_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_one_a_booking" UNIQUE("booking_id"),
	CONSTRAINT "reviews_rating" CHECK ("reviews"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "lookbook_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"style_id" uuid,
	"portfolio_item_id" uuid,
	"photo_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "lookbook_items_one_a_style" UNIQUE("user_id","style_id"),
	CONSTRAINT "lookbook_items_one_a_work" UNIQUE("user_id","portfolio_item_id")
);
--> statement-breakpoint
CREATE TABLE "scrap_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "scrap_items_once" UNIQUE("target_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "availability_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"designer_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"is_booked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "availability_slots_start" UNIQUE("designer_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "blocked_times" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"designer_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"note" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_hours" (
	"designer_id" uuid PRIMARY KEY NOT NULL,
	"week" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "catalogue_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"popular_terms" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "searched_terms" (
	"user_id" uuid NOT NULL,
	"meaning" text NOT NULL,
	"typed" text NOT NULL,
	"searched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "searched_terms_user_id_meaning_pk" PRIMARY KEY("user_id","meaning")
);
--> statement-breakpoint
CREATE TABLE "style_interest" (
	"user_id" uuid NOT NULL,
	"style_id" uuid NOT NULL,
	"viewed_at" timestamp (3) with time zone,
	"saved_at" timestamp (3) with time zone,
	CONSTRAINT "style_interest_user_id_style_id_pk" PRIMARY KEY("user_id","style_id")
);
--> statement-breakpoint
CREATE TABLE "styles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"starter_name" text,
	"title" text NOT NULL,
	"title_ko" text NOT NULL,
	"description" text NOT NULL,
	"description_ko" text NOT NULL,
	"category" text NOT NULL,
	"gender_fit" text NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"style_tags" text[] DEFAULT '{}' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"video_id" uuid,
	"trend_score" double precision DEFAULT 0 NOT NULL,
	"retired_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "styles_starter_name_unique" UNIQUE("starter_name"),
	CONSTRAINT "styles_video_id_unique" UNIQUE("video_id")
);
--> statement-breakpoint
CREATE TABLE "ad_attributions" (
	"campaign" text NOT NULL,
	"device_hash" text NOT NULL,
	CONSTRAINT "ad_attributions_campaign_device_hash_pk" PRIMARY KEY("campaign","device_hash")
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"reply" text,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"replied_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_consultation_id_consultations_id_fk" FOREIGN KEY ("consultation_id") REFERENCES "public"."consultations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_suggestions" ADD CONSTRAINT "booking_suggestions_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_suggestions" ADD CONSTRAINT "booking_suggestions_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "borrowed_references" ADD CONSTRAINT "borrowed_references_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "borrowed_references" ADD CONSTRAINT "borrowed_references_source_id_media_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultations" ADD CONSTRAINT "consultations_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultations" ADD CONSTRAINT "consultations_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_consultation_id_consultations_id_fk" FOREIGN KEY ("consultation_id") REFERENCES "public"."consultations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designer_profiles" ADD CONSTRAINT "designer_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allergy_notes" ADD CONSTRAINT "allergy_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hair_profiles" ADD CONSTRAINT "hair_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "treatments" ADD CONSTRAINT "treatments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "treatments" ADD CONSTRAINT "treatments_record_id_hair_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."hair_records"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hair_records" ADD CONSTRAINT "hair_records_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hair_records" ADD CONSTRAINT "hair_records_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hair_records" ADD CONSTRAINT "hair_records_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_record_id_hair_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."hair_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_cards" ADD CONSTRAINT "listing_cards_id_listings_id_fk" FOREIGN KEY ("id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_id_designer_profiles_user_id_fk" FOREIGN KEY ("id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_targets" ADD CONSTRAINT "push_targets_token_sessions_id_fk" FOREIGN KEY ("token") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD CONSTRAINT "portfolio_items_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD CONSTRAINT "portfolio_items_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_summaries" ADD CONSTRAINT "review_summaries_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lookbook_items" ADD CONSTRAINT "lookbook_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scrap_items" ADD CONSTRAINT "scrap_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability_slots" ADD CONSTRAINT "availability_slots_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_times" ADD CONSTRAINT "blocked_times_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_hours" ADD CONSTRAINT "weekly_hours_designer_id_designer_profiles_user_id_fk" FOREIGN KEY ("designer_id") REFERENCES "public"."designer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "searched_terms" ADD CONSTRAINT "searched_terms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "style_interest" ADD CONSTRAINT "style_interest_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "style_interest" ADD CONSTRAINT "style_interest_style_id_styles_id_fk" FOREIGN KEY ("style_id") REFERENCES "public"."styles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_leaving" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("suspended_at","id") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "users_moderators" ON "users" USING btree ("id") WHERE role = 'admin';--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "bookings_customer_id_starts_at_id_index" ON "bookings" USING btree ("customer_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_designer_id_starts_at_id_index" ON "bookings" USING btree ("designer_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_diary" ON "bookings" USING btree ("designer_id","ends_at","starts_at") WHERE status in ('pending', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_to_answer" ON "bookings" USING btree ("designer_id","respond_by","id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "bookings_to_lapse" ON "bookings" USING btree ("respond_by") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "bookings_to_remind" ON "bookings" USING btree ("remind_at") WHERE "bookings"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_to_chase" ON "bookings" USING btree ("chase_at") WHERE "bookings"."chase_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_visits" ON "bookings" USING btree ("customer_id","designer_id","starts_at") WHERE status = 'completed';--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_a_suggestion" ON "bookings" USING btree ("suggestion_id") WHERE "bookings"."suggestion_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_a_key" ON "bookings" USING btree ("customer_id","idempotency_key") WHERE "bookings"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "answers_designer_id_index" ON "answers" USING btree ("designer_id");--> statement-breakpoint
CREATE INDEX "answers_generating" ON "answers" USING btree ("preview_started_at") WHERE preview_status = 'generating';--> statement-breakpoint
CREATE INDEX "booking_suggestions_answer_id_index" ON "booking_suggestions" USING btree ("answer_id");--> statement-breakpoint
CREATE INDEX "booking_suggestions_service_id_index" ON "booking_suggestions" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "borrowed_references_source_id_index" ON "borrowed_references" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "consultations_customer_id_index" ON "consultations" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "consultations_designer_id_index" ON "consultations" USING btree ("designer_id");--> statement-breakpoint
CREATE INDEX "consultations_open" ON "consultations" USING btree ("created_at","id") WHERE is_open_to_all and status <> 'closed' and answer_count < 5;--> statement-breakpoint
CREATE INDEX "consultations_open_nearby" ON "consultations" USING btree ("region_code","created_at","id") WHERE is_open_to_all and status <> 'closed' and answer_count < 5;--> statement-breakpoint
CREATE INDEX "consultations_advice" ON "consultations" USING btree ("created_at","id") WHERE is_public and answer_count > 0;--> statement-breakpoint
CREATE INDEX "messages_answer_id_created_at_index" ON "messages" USING btree ("answer_id","created_at");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "thread_members_inbox" ON "thread_members" USING btree ("user_id","active_at","consultation_id");--> statement-breakpoint
CREATE INDEX "designer_profiles_waiting" ON "designer_profiles" USING btree ("submitted_at","user_id") WHERE verification_status = 'pending';--> statement-breakpoint
CREATE INDEX "services_designer_id_index" ON "services" USING btree ("designer_id");--> statement-breakpoint
CREATE INDEX "treatments_user_id_date_index" ON "treatments" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "treatments_record_id_index" ON "treatments" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "hair_records_customer_id_visited_at_id_index" ON "hair_records" USING btree ("customer_id","visited_at","id");--> statement-breakpoint
CREATE INDEX "hair_records_designer_id_index" ON "hair_records" USING btree ("designer_id");--> statement-breakpoint
CREATE INDEX "hair_records_due" ON "hair_records" USING btree ("due_on") WHERE due_on is not null and not is_due_handled;--> statement-breakpoint
CREATE INDEX "listings_by_rank" ON "listings" USING btree ("rank","id","region_code","lat","lng","any_price","cut_price","perm_price","colour_price","care_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_any_price" ON "listings" USING btree ("any_price","id","region_code","lat","lng","rank","cut_price","perm_price","colour_price","care_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_cut_price" ON "listings" USING btree ("cut_price","id","region_code","lat","lng","rank","any_price","perm_price","colour_price","care_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_perm_price" ON "listings" USING btree ("perm_price","id","region_code","lat","lng","rank","any_price","cut_price","colour_price","care_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_colour_price" ON "listings" USING btree ("colour_price","id","region_code","lat","lng","rank","any_price","cut_price","perm_price","care_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_care_price" ON "listings" USING btree ("care_price","id","region_code","lat","lng","rank","any_price","cut_price","perm_price","colour_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_region_code" ON "listings" USING btree ("region_code","rank","id","lat","lng","any_price","cut_price","perm_price","colour_price","care_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_lat" ON "listings" USING btree ("lat","lng","id","region_code","rank","any_price","cut_price","perm_price","colour_price","care_price","point");--> statement-breakpoint
CREATE INDEX "listings_by_distance" ON "listings" USING gist ("point","region_code");--> statement-breakpoint
CREATE INDEX "listings_by_keyword" ON "listings" USING gin (string_to_array(regexp_replace(keywords, '.', '\&|\&|\&', 'g') || regexp_replace(keywords, '( [^ ]{1,3})[^ ]*', '|\1', 'g'), '|'),(array[region_code, left(region_code, 2)])) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_subject_id_index" ON "media" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "media_file_key_index" ON "media" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "media_unattached" ON "media" USING btree ("created_at") WHERE "media"."purpose" is null;--> statement-breakpoint
CREATE INDEX "moderation_log_created_at_id_index" ON "moderation_log" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_log_user_id_index" ON "moderation_log" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_a_person" ON "reports" USING btree ("target_id","target_type","reporter_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_id_index" ON "notices" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_actor_id_index" ON "notices" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "portfolio_items_designer_id_position_id_index" ON "portfolio_items" USING btree ("designer_id","position","id");--> statement-breakpoint
CREATE INDEX "portfolio_items_service_id_index" ON "portfolio_items" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "reviews_designer_id_created_at_id_index" ON "reviews" USING btree ("designer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_highest" ON "reviews" USING btree ("designer_id","rating","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_lowest" ON "reviews" USING btree ("designer_id",(-rating),"created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_customer_id_index" ON "reviews" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "lookbook_items_user_id_created_at_id_index" ON "lookbook_items" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scrap_items_user_id_created_at_id_index" ON "scrap_items" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "blocked_times_diary" ON "blocked_times" USING btree ("designer_id","ends_at","starts_at");--> statement-breakpoint
CREATE INDEX "styles_created_at_id_index" ON "styles" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "support_tickets_user_id_created_at_id_index" ON "support_tickets" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "support_tickets_status_created_at_id_index" ON "support_tickets" USING btree ("status","created_at","id");