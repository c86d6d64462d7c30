CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bikes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer,
	"wheel_size" text NOT NULL,
	"archived" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"current_setup_id" uuid,
	CONSTRAINT "bikes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "components" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"brand" text NOT NULL,
	"model" text NOT NULL,
	"year" integer,
	"damper" text,
	"travel_mm" integer,
	"stroke_mm" double precision,
	"spring_type" text,
	"adjusters" jsonb NOT NULL,
	"installed_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "components_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "components_bike_key" UNIQUE("user_id","bike_id","id")
);
--> statement-breakpoint
CREATE TABLE "hidden_imports" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"source" text NOT NULL,
	"external_id" text NOT NULL,
	"gear_id" text,
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_sec" integer NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "hidden_imports_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "hidden_imports_external_key" UNIQUE("user_id","source","external_id")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"provider" text NOT NULL,
	"connected" boolean NOT NULL,
	"last_sync_at" timestamp (3) with time zone,
	"last_error_code" text,
	"utc_offset_sec" integer,
	"gear_mappings" jsonb NOT NULL,
	CONSTRAINT "integrations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "oauth_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"encrypted_refresh_token" text,
	CONSTRAINT "oauth_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "oauth_requests" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"nonce" text NOT NULL,
	"app_state" text NOT NULL,
	"app_redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"app_code_hash" text,
	"encrypted_provider_code" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "oauth_requests_app_code_key" UNIQUE("app_code_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"source" text NOT NULL,
	"external_id" text,
	"gear_id" text,
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_sec" integer NOT NULL,
	"distance_m" double precision,
	"elevation_m" double precision,
	"title" text NOT NULL,
	"terrain" text,
	"feel" integer,
	"outcome" text,
	"notes" text NOT NULL,
	"setup_id" uuid,
	CONSTRAINT "rides_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "rides_bike_key" UNIQUE("user_id","bike_id","id"),
	CONSTRAINT "rides_external_key" UNIQUE("user_id","source","external_id")
);
--> statement-breakpoint
CREATE TABLE "service_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"component_id" uuid NOT NULL,
	"task" text NOT NULL,
	"interval_hours" double precision,
	"interval_days" integer,
	"is_typical" boolean NOT NULL,
	"initial_done_at" timestamp (3) with time zone,
	"prior_hours" double precision NOT NULL,
	"prior_hours_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_done_at" timestamp (3) with time zone,
	CONSTRAINT "service_items_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "service_items_bike_key" UNIQUE("user_id","bike_id","id")
);
--> statement-breakpoint
CREATE TABLE "service_logs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"service_item_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"done_at" timestamp (3) with time zone NOT NULL,
	"work" text NOT NULL,
	"by" text NOT NULL,
	"shop_name" text,
	"cost" numeric,
	"currency" text,
	CONSTRAINT "service_logs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "service_logs_bike_key" UNIQUE("user_id","bike_id","id")
);
--> statement-breakpoint
CREATE TABLE "sag_measurements" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"component_id" uuid NOT NULL,
	"setup_id" uuid NOT NULL,
	"measured_at" timestamp (3) with time zone NOT NULL,
	"sag_mm" double precision NOT NULL,
	CONSTRAINT "sag_measurements_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "sag_measurements_bike_key" UNIQUE("user_id","bike_id","id")
);
--> statement-breakpoint
CREATE TABLE "setup_activations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"setup_id" uuid NOT NULL,
	"activated_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "setup_activations_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "setup_activations_bike_key" UNIQUE("user_id","bike_id","id")
);
--> statement-breakpoint
CREATE TABLE "setups" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"source" text NOT NULL,
	"values" jsonb NOT NULL,
	"parent_setup_id" uuid,
	"tune_session_id" uuid,
	"name" text,
	"outcome" text,
	"rated_at" timestamp (3) with time zone,
	"unblocked_changes" jsonb NOT NULL,
	"status" text DEFAULT 'superseded' NOT NULL,
	CONSTRAINT "setups_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "setups_bike_key" UNIQUE("user_id","bike_id","id")
);
--> statement-breakpoint
CREATE TABLE "tune_sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"bike_id" uuid NOT NULL,
	"base_setup_id" uuid NOT NULL,
	"symptom" text NOT NULL,
	"end" text NOT NULL,
	"messages" jsonb NOT NULL,
	"result" jsonb,
	"conclusion" jsonb,
	"state" text NOT NULL,
	"advice_source" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tune_sessions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "tune_sessions_bike_key" UNIQUE("user_id","bike_id","id")
);
--> statement-breakpoint
CREATE TABLE "strava_authorizations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state_hash" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "strava_authorizations_stateHash_unique" UNIQUE("state_hash")
);
--> statement-breakpoint
CREATE TABLE "strava_connections" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"athlete_id" text NOT NULL,
	"encrypted_access_token" text NOT NULL,
	"encrypted_refresh_token" text NOT NULL,
	"access_token_expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tombstones_user_id_type_id_pk" PRIMARY KEY("user_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint NOT NULL,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"latest_revision" bigint NOT NULL,
	"latest_edited_at" timestamp (3) with time zone,
	"email" text NOT NULL,
	"units_pressure" text DEFAULT 'psi' NOT NULL,
	"units_weight" text DEFAULT 'kg' NOT NULL,
	"units_distance" text DEFAULT 'km' NOT NULL,
	"rider_weight_kg" double precision,
	"style" text DEFAULT 'trail' NOT NULL,
	"default_bike_id" uuid,
	"ai_consent" text,
	"is_subscriber" boolean DEFAULT false NOT NULL,
	"subscription_expires_at" timestamp (3) with time zone,
	"subscription_store" text,
	"tunes_used_this_month" integer DEFAULT 0 NOT NULL,
	"tune_count_month" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bikes" ADD CONSTRAINT "bikes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "components" ADD CONSTRAINT "components_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "components" ADD CONSTRAINT "components_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_imports" ADD CONSTRAINT "hidden_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_identities" ADD CONSTRAINT "oauth_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_items" ADD CONSTRAINT "service_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_items" ADD CONSTRAINT "service_items_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_items" ADD CONSTRAINT "service_items_component_fk" FOREIGN KEY ("user_id","bike_id","component_id") REFERENCES "public"."components"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_logs" ADD CONSTRAINT "service_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_logs" ADD CONSTRAINT "service_logs_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_logs" ADD CONSTRAINT "service_logs_item_fk" FOREIGN KEY ("user_id","bike_id","service_item_id") REFERENCES "public"."service_items"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sag_measurements" ADD CONSTRAINT "sag_measurements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sag_measurements" ADD CONSTRAINT "sag_measurements_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sag_measurements" ADD CONSTRAINT "sag_measurements_component_fk" FOREIGN KEY ("user_id","bike_id","component_id") REFERENCES "public"."components"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sag_measurements" ADD CONSTRAINT "sag_measurements_setup_fk" FOREIGN KEY ("user_id","bike_id","setup_id") REFERENCES "public"."setups"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setup_activations" ADD CONSTRAINT "setup_activations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setup_activations" ADD CONSTRAINT "setup_activations_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setup_activations" ADD CONSTRAINT "setup_activations_setup_fk" FOREIGN KEY ("user_id","bike_id","setup_id") REFERENCES "public"."setups"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_parent_fk" FOREIGN KEY ("user_id","bike_id","parent_setup_id") REFERENCES "public"."setups"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_session_fk" FOREIGN KEY ("user_id","bike_id","tune_session_id") REFERENCES "public"."tune_sessions"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tune_sessions" ADD CONSTRAINT "tune_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tune_sessions" ADD CONSTRAINT "tune_sessions_bike_fk" FOREIGN KEY ("user_id","bike_id") REFERENCES "public"."bikes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tune_sessions" ADD CONSTRAINT "tune_sessions_setup_fk" FOREIGN KEY ("user_id","bike_id","base_setup_id") REFERENCES "public"."setups"("user_id","bike_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strava_authorizations" ADD CONSTRAINT "strava_authorizations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strava_connections" ADD CONSTRAINT "strava_connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bikes_revision_index" ON "bikes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "components_revision_index" ON "components" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "hidden_imports_revision_index" ON "hidden_imports" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "hidden_imports_start_index" ON "hidden_imports" USING btree ("user_id","start_at");--> statement-breakpoint
CREATE INDEX "integrations_revision_index" ON "integrations" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "oauth_identities_user_index" ON "oauth_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rides_revision_index" ON "rides" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "rides_start_index" ON "rides" USING btree ("user_id","bike_id","start_at","id");--> statement-breakpoint
CREATE INDEX "rides_user_start_index" ON "rides" USING btree ("user_id","start_at");--> statement-breakpoint
CREATE INDEX "service_items_revision_index" ON "service_items" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "service_logs_revision_index" ON "service_logs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "service_logs_item_index" ON "service_logs" USING btree ("user_id","service_item_id");--> statement-breakpoint
CREATE INDEX "sag_measurements_revision_index" ON "sag_measurements" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "setup_activations_revision_index" ON "setup_activations" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "setup_activations_time_index" ON "setup_activations" USING btree ("user_id","bike_id","activated_at","id");--> statement-breakpoint
CREATE INDEX "setups_revision_index" ON "setups" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "setups_created_index" ON "setups" USING btree ("user_id","bike_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tune_sessions_revision_index" ON "tune_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "strava_connections_athlete_index" ON "strava_connections" USING btree ("athlete_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tombstones_revision_index" ON "tombstones" USING btree ("user_id","revision");