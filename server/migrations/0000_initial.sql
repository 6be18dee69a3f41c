CREATE TYPE "public"."session_kind" AS ENUM('app', 'desktop');--> statement-breakpoint
CREATE TYPE "public"."price_unit" AS ENUM('each', 'm²', 'box');--> statement-breakpoint
CREATE TYPE "public"."product_category" AS ENUM('bath', 'showerTray', 'enclosure', 'basin', 'wc', 'vanity', 'furniture', 'tile', 'mirror', 'radiator', 'tap', 'showerFitting', 'accessory');--> statement-breakpoint
CREATE TYPE "public"."quote_status" AS ENUM('draft', 'quoted', 'finalised');--> statement-breakpoint
CREATE TYPE "public"."record_type" AS ENUM('userSettings', 'product', 'project', 'room', 'opening', 'placement', 'tileArea', 'quote', 'renderImage');--> statement-breakpoint
CREATE TABLE "account_clocks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_committed_at" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"remaining_attempts" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reset_codes_remaining_attempts" CHECK ("reset_codes"."remaining_attempts" >= 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "session_kind" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"last_quote_number" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "image_files" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "image_files_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "price_list_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "openings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"wall_id" text NOT NULL,
	"type" text NOT NULL,
	"offset_mm" integer NOT NULL,
	"width_mm" integer NOT NULL,
	"height_mm" integer NOT NULL,
	"sill_mm" integer NOT NULL,
	"hinge_side" text,
	"swing" text,
	CONSTRAINT "openings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "placements" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"product_id" uuid,
	"x_mm" integer NOT NULL,
	"y_mm" integer NOT NULL,
	"rotation" integer NOT NULL,
	"finish" text,
	"mounting_height_mm" integer NOT NULL,
	"wall_id" text,
	"parent_placement_id" uuid,
	"is_mirrored" boolean NOT NULL,
	"width_mm" integer,
	"depth_mm" integer,
	"height_mm" integer,
	CONSTRAINT "placements_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "placements_rotation" CHECK ("placements"."rotation" in (0, 90, 180, 270)),
	CONSTRAINT "placements_obstacle_size" CHECK ("placements"."product_id" is not null or num_nulls("placements"."width_mm", "placements"."depth_mm", "placements"."height_mm") = 0)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"category" "product_category" NOT NULL,
	"shape_id" text,
	"width_mm" integer NOT NULL,
	"depth_mm" integer NOT NULL,
	"height_mm" integer NOT NULL,
	"unit_price" numeric,
	"cost_price" numeric,
	"unit" "price_unit" NOT NULL,
	"tile_width_mm" integer,
	"tile_height_mm" integer,
	"tiles_per_box" integer,
	"supplier" text NOT NULL,
	"colour" text,
	"texture_url" text,
	CONSTRAINT "products_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "products_unit_price" CHECK ("products"."unit_price" >= 0 and "products"."unit_price" = round("products"."unit_price", 2)),
	CONSTRAINT "products_cost_price" CHECK ("products"."cost_price" >= 0 and "products"."cost_price" = round("products"."cost_price", 2)),
	CONSTRAINT "products_size" CHECK (least("products"."width_mm", "products"."depth_mm", "products"."height_mm") > 0)
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_name" text NOT NULL,
	"site_ref" text,
	"room_name" text NOT NULL,
	"notes" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "projects_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "quote_numbers" (
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"quote_number" integer NOT NULL,
	CONSTRAINT "quote_numbers_user_id_project_id_pk" PRIMARY KEY("user_id","project_id"),
	CONSTRAINT "quote_numbers_distinct" UNIQUE("user_id","quote_number")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"status" "quote_status" NOT NULL,
	"discount_pct" numeric NOT NULL,
	"tax_rate" numeric NOT NULL,
	"finalised_at" timestamp(3) with time zone,
	"design_revisions" jsonb,
	"additional_line_items" jsonb NOT NULL,
	"snapshot" jsonb,
	CONSTRAINT "quotes_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "quotes_one_per_project" UNIQUE("project_id","user_id"),
	CONSTRAINT "quotes_discount" CHECK ("quotes"."discount_pct" between 0 and 100),
	CONSTRAINT "quotes_tax_rate" CHECK ("quotes"."tax_rate" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "record_versions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" "record_type" NOT NULL,
	"project_id" uuid,
	"client_modified_at" bigint NOT NULL,
	"device_id" text NOT NULL,
	"server_committed_at" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	CONSTRAINT "record_versions_user_id_id_type_pk" PRIMARY KEY("user_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "render_images" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"width_px" integer NOT NULL,
	"height_px" integer NOT NULL,
	"approved_at" timestamp(3) with time zone,
	"method" text NOT NULL,
	CONSTRAINT "render_images_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"shape" text NOT NULL,
	"ceiling_height_mm" integer NOT NULL,
	"closed" boolean NOT NULL,
	"walls" jsonb NOT NULL,
	"diagonal_mm" integer,
	"paint_colour" text,
	"soil_pipe" jsonb,
	CONSTRAINT "rooms_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "rooms_one_per_project" UNIQUE("project_id","user_id"),
	CONSTRAINT "rooms_ceiling_height" CHECK ("rooms"."ceiling_height_mm" between 1800 and 4000)
);
--> statement-breakpoint
CREATE TABLE "tile_areas" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"surface" text NOT NULL,
	"product_id" uuid NOT NULL,
	"stack_index" integer NOT NULL,
	"from_height_mm" integer NOT NULL,
	"to_height_mm" integer NOT NULL,
	"from_offset_mm" integer,
	"to_offset_mm" integer,
	"layout" text NOT NULL,
	"orientation" text NOT NULL,
	"bond_offset" text NOT NULL,
	"joint_mm" numeric NOT NULL,
	"waste_pct" numeric NOT NULL,
	"grout_colour" text NOT NULL,
	"shift_x_mm" numeric NOT NULL,
	"shift_y_mm" numeric NOT NULL,
	CONSTRAINT "tile_areas_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "user_settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"company_name" text NOT NULL,
	"company_address" text NOT NULL,
	"company_contact" text NOT NULL,
	"currency" text NOT NULL,
	"default_tax_rate" numeric NOT NULL,
	"default_waste_pct" numeric NOT NULL,
	"quote_terms" text NOT NULL,
	"quote_validity_days" integer NOT NULL,
	"units" text NOT NULL,
	CONSTRAINT "user_settings_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "user_settings_id" CHECK ("user_settings"."id" = "user_settings"."user_id"),
	CONSTRAINT "user_settings_tax_rate" CHECK ("user_settings"."default_tax_rate" between 0 and 100)
);
--> statement-breakpoint
ALTER TABLE "account_clocks" ADD CONSTRAINT "account_clocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "image_files" ADD CONSTRAINT "image_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "image_files" ADD CONSTRAINT "image_files_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_list_uploads" ADD CONSTRAINT "price_list_uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "openings" ADD CONSTRAINT "openings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "openings" ADD CONSTRAINT "openings_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "openings" ADD CONSTRAINT "openings_room_fk" FOREIGN KEY ("user_id","room_id") REFERENCES "public"."rooms"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_room_fk" FOREIGN KEY ("user_id","room_id") REFERENCES "public"."rooms"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_product_fk" FOREIGN KEY ("user_id","product_id") REFERENCES "public"."products"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_numbers" ADD CONSTRAINT "quote_numbers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_numbers" ADD CONSTRAINT "quote_numbers_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_versions" ADD CONSTRAINT "record_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "render_images" ADD CONSTRAINT "render_images_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "render_images" ADD CONSTRAINT "render_images_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tile_areas" ADD CONSTRAINT "tile_areas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tile_areas" ADD CONSTRAINT "tile_areas_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tile_areas" ADD CONSTRAINT "tile_areas_room_fk" FOREIGN KEY ("user_id","room_id") REFERENCES "public"."rooms"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tile_areas" ADD CONSTRAINT "tile_areas_product_fk" FOREIGN KEY ("user_id","product_id") REFERENCES "public"."products"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_settings" ADD CONSTRAINT "user_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "image_files_project" ON "image_files" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE INDEX "price_list_uploads_user" ON "price_list_uploads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "openings_project" ON "openings" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE INDEX "openings_room" ON "openings" USING btree ("room_id","user_id");--> statement-breakpoint
CREATE INDEX "placements_project" ON "placements" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE INDEX "placements_room" ON "placements" USING btree ("room_id","user_id");--> statement-breakpoint
CREATE INDEX "placements_product" ON "placements" USING btree ("product_id","user_id");--> statement-breakpoint
CREATE INDEX "quotes_project" ON "quotes" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "record_versions_commit_order" ON "record_versions" USING btree ("user_id","server_committed_at") WHERE "record_versions"."server_committed_at" > 0;--> statement-breakpoint
CREATE INDEX "record_versions_project" ON "record_versions" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE INDEX "render_images_project" ON "render_images" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE INDEX "rooms_project" ON "rooms" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE INDEX "tile_areas_project" ON "tile_areas" USING btree ("project_id","user_id");--> statement-breakpoint
CREATE INDEX "tile_areas_room" ON "tile_areas" USING btree ("room_id","user_id");--> statement-breakpoint
CREATE INDEX "tile_areas_product" ON "tile_areas" USING btree ("product_id","user_id");