CREATE TYPE "public"."challenge_metric" AS ENUM('itemsPassed', 'practiceMinutes', 'recitations');--> statement-breakpoint
CREATE TYPE "public"."medal" AS ENUM('gold', 'silver', 'bronze');--> statement-breakpoint
CREATE TYPE "public"."mood" AS ENUM('great', 'good', 'okay', 'sad', 'upset');--> statement-breakpoint
CREATE TYPE "public"."virtue" AS ENUM('honesty', 'kindness', 'respect', 'diligence', 'generosity', 'patience');--> statement-breakpoint
CREATE TYPE "public"."material_category" AS ENUM('surah', 'recitation', 'tajweed', 'hadith', 'prayer', 'ethics', 'biography');--> statement-breakpoint
CREATE TYPE "public"."thread_kind" AS ENUM('direct', 'group');--> statement-breakpoint
CREATE TYPE "public"."alignment_status" AS ENUM('pending', 'matched', 'mismatched', 'failed');--> statement-breakpoint
CREATE TYPE "public"."plan_item_kind" AS ENUM('prayer', 'surah', 'verse');--> statement-breakpoint
CREATE TYPE "public"."point_source" AS ENUM('itemPassed', 'recitationGraded', 'mood', 'deposit', 'challenge');--> statement-breakpoint
CREATE TYPE "public"."radar_alert_type" AS ENUM('moodDecline', 'inactivity', 'repeatedFail', 'scoreDrop');--> statement-breakpoint
CREATE TYPE "public"."analysis_failure_reason" AS ENUM('noSpeech', 'unreadableAudio', 'analyzerError', 'timeout');--> statement-breakpoint
CREATE TYPE "public"."progress_status" AS ENUM('notStarted', 'practicing', 'submitted', 'passed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."recitation_status" AS ENUM('analyzing', 'awaitingReview', 'graded', 'analysisFailed');--> statement-breakpoint
CREATE TYPE "public"."k12_failure_reason" AS ENUM('k12UrlNotAllowed', 'k12Unreachable', 'k12Timeout', 'k12Unauthorized', 'k12RateLimited', 'k12ServerError', 'k12InvalidResponse', 'k12RosterTooLarge', 'k12RosterEmpty', 'k12SecretUnreadable', 'k12Interrupted');--> statement-breakpoint
CREATE TYPE "public"."k12_sync_status" AS ENUM('notStarted', 'running', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."roster_source" AS ENUM('file', 'k12');--> statement-breakpoint
CREATE TYPE "public"."file_extension" AS ENUM('m4a', 'mp3', 'wav', 'pdf');--> statement-breakpoint
CREATE TYPE "public"."user_language" AS ENUM('tr', 'en');--> statement-breakpoint
CREATE TYPE "public"."notification_category" AS ENUM('message', 'announcement', 'grade', 'deposit', 'radar', 'security');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('student', 'teacher', 'parent', 'admin');--> statement-breakpoint
CREATE TABLE "challenge_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"challenge_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"value" integer DEFAULT 0 NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"medal" "medal",
	"medal_awarded_at" timestamp (3) with time zone,
	CONSTRAINT "challenge_entries_challengeId_studentId_unique" UNIQUE("challenge_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "challenge_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"class_id" uuid NOT NULL,
	"group_student_ids" uuid[],
	"title" text NOT NULL,
	"metric" "challenge_metric" NOT NULL,
	"target" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finalized_at" timestamp (3) with time zone,
	CONSTRAINT "challenges_id_institutionId_unique" UNIQUE("id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "challenges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "class_teachers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"class_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	CONSTRAINT "class_teachers_classId_teacherId_unique" UNIQUE("class_id","teacher_id")
);
--> statement-breakpoint
ALTER TABLE "class_teachers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"name" text NOT NULL,
	"grade" integer NOT NULL,
	"passing_grade" integer DEFAULT 70 NOT NULL,
	"mood_visible_to_parents" boolean DEFAULT false NOT NULL,
	"k12_external_id" text,
	CONSTRAINT "classes_id_institutionId_unique" UNIQUE("id","institution_id"),
	CONSTRAINT "classes_name_unique" UNIQUE("institution_id","name"),
	CONSTRAINT "classes_institutionId_k12_external_id_unique" UNIQUE("institution_id","k12_external_id"),
	CONSTRAINT "classes_grade_range" CHECK ("classes"."grade" between 1 and 12),
	CONSTRAINT "classes_passing_grade_range" CHECK ("classes"."passing_grade" between 0 and 100)
);
--> statement-breakpoint
ALTER TABLE "classes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "parent_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"parent_user_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "parent_links_parentUserId_studentId_unique" UNIQUE("parent_user_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "parent_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "students" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"user_id" uuid,
	"class_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (fold_text(display_name)) STORED,
	"student_number" text,
	"k12_external_id" text,
	"is_active" boolean DEFAULT true NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "students_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "students_id_institutionId_unique" UNIQUE("id","institution_id"),
	CONSTRAINT "students_institutionId_k12_external_id_unique" UNIQUE("institution_id","k12_external_id")
);
--> statement-breakpoint
ALTER TABLE "students" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "co_studies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"parent_user_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"plan_item_id" uuid NOT NULL,
	"minutes" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "co_studies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "institutions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"time_zone" text DEFAULT 'Europe/Istanbul' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "institutions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "institutions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "celebrated_rewards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"reward_key" text NOT NULL,
	CONSTRAINT "celebrated_rewards_studentId_rewardKey_unique" UNIQUE("student_id","reward_key")
);
--> statement-breakpoint
ALTER TABLE "celebrated_rewards" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "character_deposits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"virtue" "virtue" NOT NULL,
	"points" integer NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "character_deposits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"title" text NOT NULL,
	"target_date" date,
	"completed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "goals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mentorships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"mentee_student_id" uuid NOT NULL,
	"mentor_student_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mentorships_menteeStudentId_unique" UNIQUE("mentee_student_id")
);
--> statement-breakpoint
ALTER TABLE "mentorships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mood_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"date" date NOT NULL,
	"mood" "mood" NOT NULL,
	"note" text,
	"is_shared_with_parents" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mood_entries_studentId_date_unique" UNIQUE("student_id","date")
);
--> statement-breakpoint
ALTER TABLE "mood_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "student_badges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"badge_key" text NOT NULL,
	"awarded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "student_badges_studentId_badgeKey_unique" UNIQUE("student_id","badge_key")
);
--> statement-breakpoint
ALTER TABLE "student_badges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "material_attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"plan_item_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	CONSTRAINT "material_attachments_planItemId_materialId_unique" UNIQUE("plan_item_id","material_id")
);
--> statement-breakpoint
ALTER TABLE "material_attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"category" "material_category" NOT NULL,
	"title" text NOT NULL,
	"body" text,
	"search_text" text GENERATED ALWAYS AS (replace(fold_text(title || ' ' || coalesce(body, '')), '''', '')) STORED,
	"file_id" uuid,
	"duration_ms" integer,
	"created_by_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "materials_fileId_unique" UNIQUE("file_id"),
	CONSTRAINT "materials_id_institutionId_unique" UNIQUE("id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "materials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_threadId_sequence_unique" UNIQUE("thread_id","sequence"),
	CONSTRAINT "messages_clientId_senderId_threadId_unique" UNIQUE("client_id","sender_id","thread_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "thread_read_states" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "thread_read_states_threadId_userId_unique" UNIQUE("thread_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "thread_read_states" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"kind" "thread_kind" NOT NULL,
	"class_id" uuid,
	"teacher_id" uuid,
	"family_user_id" uuid,
	"student_id" uuid,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_classId_unique" UNIQUE("class_id"),
	CONSTRAINT "threads_id_institutionId_unique" UNIQUE("id","institution_id"),
	CONSTRAINT "threads_members_unique" UNIQUE("family_user_id","teacher_id","student_id"),
	CONSTRAINT "threads_kind_columns" CHECK (case "threads"."kind"
        when 'direct' then "threads"."class_id" is null and num_nulls("threads"."teacher_id", "threads"."family_user_id") = 0
        else "threads"."class_id" is not null and num_nulls("threads"."teacher_id", "threads"."family_user_id") = 2
      end)
);
--> statement-breakpoint
ALTER TABLE "threads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "notification_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"subject_user_id" uuid,
	"collapse_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notifications_userId_collapseKey_unique" UNIQUE("user_id","collapse_key")
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "password_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"user_id" uuid NOT NULL,
	"issuer_id" uuid,
	"pin_hash" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "password_resets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pin_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"device_id" text NOT NULL,
	"sequence_number" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pin_failures_deviceId_institutionId_sequenceNumber_unique" UNIQUE("device_id","institution_id","sequence_number")
);
--> statement-breakpoint
ALTER TABLE "pin_failures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "registration_pins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"role" "user_role" NOT NULL,
	"student_id" uuid,
	"user_id" uuid,
	"pin_hash" text NOT NULL,
	"name_hash" text NOT NULL,
	"name_failure_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	"used_by_user_id" uuid,
	"revoked_at" timestamp (3) with time zone,
	"locked_at" timestamp (3) with time zone,
	CONSTRAINT "registration_pins_pinHash_institutionId_unique" UNIQUE("pin_hash","institution_id"),
	CONSTRAINT "registration_pins_holder" CHECK (num_nonnulls(student_id, user_id) = 1 and (student_id is not null) = (role in ('student', 'parent')))
);
--> statement-breakpoint
ALTER TABLE "registration_pins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "setup_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"institution_code" text
);
--> statement-breakpoint
CREATE TABLE "disabled_plan_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"class_id" uuid NOT NULL,
	"plan_item_id" uuid NOT NULL,
	CONSTRAINT "disabled_plan_items_classId_planItemId_unique" UNIQUE("class_id","plan_item_id")
);
--> statement-breakpoint
ALTER TABLE "disabled_plan_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "plan_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"grade" integer NOT NULL,
	"sort_order" integer NOT NULL,
	"kind" "plan_item_kind" NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"transliteration" text,
	"meaning" jsonb,
	"surah_number" integer,
	"first_verse" integer,
	"last_verse" integer,
	"prayer_key" text,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "plan_items_id_institutionId_unique" UNIQUE("id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "plan_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reference_recordings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"plan_item_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"duration_ms" integer NOT NULL,
	"reciter_user_id" uuid,
	"is_synthetic" boolean DEFAULT false NOT NULL,
	"is_imported" boolean DEFAULT false NOT NULL,
	"alignment_request_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"alignment_status" "alignment_status" DEFAULT 'pending' NOT NULL,
	"alignment" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reference_recordings_planItemId_unique" UNIQUE("plan_item_id"),
	CONSTRAINT "reference_recordings_fileId_unique" UNIQUE("file_id"),
	CONSTRAINT "reference_recordings_alignmentRequestId_unique" UNIQUE("alignment_request_id")
);
--> statement-breakpoint
ALTER TABLE "reference_recordings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "point_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"source" "point_source" NOT NULL,
	"source_id" uuid NOT NULL,
	"points" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "point_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "radar_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"class_id" uuid NOT NULL,
	"type" "radar_alert_type" NOT NULL,
	"reason" jsonb,
	"reason_student_count" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"handled_at" timestamp (3) with time zone,
	"handled_by_user_id" uuid,
	CONSTRAINT "radar_alerts_id_institutionId_unique" UNIQUE("id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "radar_alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "radar_flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"alert_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"evidence" jsonb NOT NULL,
	"evidence_keys" text[] NOT NULL,
	CONSTRAINT "radar_flags_alertId_studentId_unique" UNIQUE("alert_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "radar_flags" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "radar_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"class_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "radar_runs_classId_unique" UNIQUE("class_id")
);
--> statement-breakpoint
ALTER TABLE "radar_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "plan_progress" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"plan_item_id" uuid NOT NULL,
	"status" "progress_status" NOT NULL,
	"best_score" integer,
	"pending_since" timestamp (3) with time zone,
	"passed_at" timestamp (3) with time zone,
	"review_due_date" date,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plan_progress_studentId_planItemId_unique" UNIQUE("student_id","plan_item_id")
);
--> statement-breakpoint
ALTER TABLE "plan_progress" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "practice_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"counted_seconds" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "practice_sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"student_id" uuid NOT NULL,
	"plan_item_id" uuid NOT NULL,
	"attempt_number" integer NOT NULL,
	"file_id" uuid,
	"duration_ms" integer,
	"status" "recitation_status" NOT NULL,
	"failure_reason" "analysis_failure_reason",
	"ai_score" integer,
	"ai_feedback" jsonb,
	"teacher_grade" integer,
	"teacher_comment" text,
	"pass_override" boolean,
	"applied_passing_grade" integer,
	"passed" boolean GENERATED ALWAYS AS (coalesce(pass_override, coalesce(teacher_grade, ai_score) >= applied_passing_grade)) STORED,
	"is_pending_review" boolean DEFAULT false NOT NULL,
	"graded_by_user_id" uuid,
	"graded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recitations_fileId_unique" UNIQUE("file_id"),
	CONSTRAINT "recitations_studentId_planItemId_attemptNumber_unique" UNIQUE("student_id","plan_item_id","attempt_number")
);
--> statement-breakpoint
ALTER TABLE "recitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "k12_connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"base_url" text NOT NULL,
	"token_url" text NOT NULL,
	"client_id" text NOT NULL,
	"encrypted_client_secret" text NOT NULL,
	"status" "k12_sync_status" DEFAULT 'notStarted' NOT NULL,
	"running_sync_id" uuid,
	"failure_reason" "k12_failure_reason",
	"last_succeeded_at" timestamp (3) with time zone,
	"last_result" json,
	CONSTRAINT "k12_connections_institutionId_unique" UNIQUE("institution_id")
);
--> statement-breakpoint
ALTER TABLE "k12_connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "roster_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"source" "roster_source" NOT NULL,
	"uploader_user_id" uuid,
	"roster" json,
	"revision" text NOT NULL,
	"counts" json NOT NULL,
	"result" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "roster_imports_id_institutionId_unique" UNIQUE("id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "roster_imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "roster_preview_rows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"roster_import_id" uuid NOT NULL,
	"section" text NOT NULL,
	"row_index" integer NOT NULL,
	"content" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "roster_preview_rows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stored_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"extension" "file_extension" NOT NULL,
	"byte_count" integer NOT NULL,
	CONSTRAINT "stored_files_id_institutionId_unique" UNIQUE("id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "stored_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"device_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"role" "user_role" NOT NULL,
	"display_name" text NOT NULL,
	"username" text,
	"username_key" text,
	"password_hash" text,
	"language" "user_language" DEFAULT 'tr' NOT NULL,
	"muted_categories" "notification_category"[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"registered_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_id_institutionId_unique" UNIQUE("id","institution_id"),
	CONSTRAINT "users_username_unique" UNIQUE("institution_id","username_key")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_challenge_id_institution_id_challenges_id_institution_id_fk" FOREIGN KEY ("challenge_id","institution_id") REFERENCES "public"."challenges"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_class_id_institution_id_classes_id_institution_id_fk" FOREIGN KEY ("class_id","institution_id") REFERENCES "public"."classes"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_teachers" ADD CONSTRAINT "class_teachers_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_teachers" ADD CONSTRAINT "class_teachers_class_id_institution_id_classes_id_institution_id_fk" FOREIGN KEY ("class_id","institution_id") REFERENCES "public"."classes"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_teachers" ADD CONSTRAINT "class_teachers_teacher_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("teacher_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("parent_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_class_id_institution_id_classes_id_institution_id_fk" FOREIGN KEY ("class_id","institution_id") REFERENCES "public"."classes"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "co_studies" ADD CONSTRAINT "co_studies_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "co_studies" ADD CONSTRAINT "co_studies_parent_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("parent_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "co_studies" ADD CONSTRAINT "co_studies_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "co_studies" ADD CONSTRAINT "co_studies_plan_item_id_institution_id_plan_items_id_institution_id_fk" FOREIGN KEY ("plan_item_id","institution_id") REFERENCES "public"."plan_items"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "celebrated_rewards" ADD CONSTRAINT "celebrated_rewards_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "celebrated_rewards" ADD CONSTRAINT "celebrated_rewards_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "character_deposits" ADD CONSTRAINT "character_deposits_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "character_deposits" ADD CONSTRAINT "character_deposits_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "character_deposits" ADD CONSTRAINT "character_deposits_teacher_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("teacher_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentorships" ADD CONSTRAINT "mentorships_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentorships" ADD CONSTRAINT "mentorships_mentee_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("mentee_student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentorships" ADD CONSTRAINT "mentorships_mentor_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("mentor_student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mood_entries" ADD CONSTRAINT "mood_entries_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mood_entries" ADD CONSTRAINT "mood_entries_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "student_badges" ADD CONSTRAINT "student_badges_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "student_badges" ADD CONSTRAINT "student_badges_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_attachments" ADD CONSTRAINT "material_attachments_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_attachments" ADD CONSTRAINT "material_attachments_plan_item_id_institution_id_plan_items_id_institution_id_fk" FOREIGN KEY ("plan_item_id","institution_id") REFERENCES "public"."plan_items"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_attachments" ADD CONSTRAINT "material_attachments_material_id_institution_id_materials_id_institution_id_fk" FOREIGN KEY ("material_id","institution_id") REFERENCES "public"."materials"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_file_id_institution_id_stored_files_id_institution_id_fk" FOREIGN KEY ("file_id","institution_id") REFERENCES "public"."stored_files"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_created_by_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("created_by_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_institution_id_threads_id_institution_id_fk" FOREIGN KEY ("thread_id","institution_id") REFERENCES "public"."threads"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("sender_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_states" ADD CONSTRAINT "thread_read_states_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_states" ADD CONSTRAINT "thread_read_states_thread_id_institution_id_threads_id_institution_id_fk" FOREIGN KEY ("thread_id","institution_id") REFERENCES "public"."threads"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_states" ADD CONSTRAINT "thread_read_states_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_class_id_institution_id_classes_id_institution_id_fk" FOREIGN KEY ("class_id","institution_id") REFERENCES "public"."classes"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_teacher_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("teacher_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_family_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("family_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_subject_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("subject_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_issuer_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("issuer_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_failures" ADD CONSTRAINT "pin_failures_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registration_pins" ADD CONSTRAINT "registration_pins_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registration_pins" ADD CONSTRAINT "registration_pins_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registration_pins" ADD CONSTRAINT "registration_pins_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registration_pins" ADD CONSTRAINT "registration_pins_used_by_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("used_by_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disabled_plan_items" ADD CONSTRAINT "disabled_plan_items_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disabled_plan_items" ADD CONSTRAINT "disabled_plan_items_class_id_institution_id_classes_id_institution_id_fk" FOREIGN KEY ("class_id","institution_id") REFERENCES "public"."classes"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disabled_plan_items" ADD CONSTRAINT "disabled_plan_items_plan_item_id_institution_id_plan_items_id_institution_id_fk" FOREIGN KEY ("plan_item_id","institution_id") REFERENCES "public"."plan_items"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_recordings" ADD CONSTRAINT "reference_recordings_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_recordings" ADD CONSTRAINT "reference_recordings_plan_item_id_institution_id_plan_items_id_institution_id_fk" FOREIGN KEY ("plan_item_id","institution_id") REFERENCES "public"."plan_items"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_recordings" ADD CONSTRAINT "reference_recordings_file_id_institution_id_stored_files_id_institution_id_fk" FOREIGN KEY ("file_id","institution_id") REFERENCES "public"."stored_files"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_recordings" ADD CONSTRAINT "reference_recordings_reciter_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("reciter_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_entries" ADD CONSTRAINT "point_entries_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_entries" ADD CONSTRAINT "point_entries_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_alerts" ADD CONSTRAINT "radar_alerts_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_alerts" ADD CONSTRAINT "radar_alerts_class_id_institution_id_classes_id_institution_id_fk" FOREIGN KEY ("class_id","institution_id") REFERENCES "public"."classes"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_alerts" ADD CONSTRAINT "radar_alerts_handled_by_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("handled_by_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_flags" ADD CONSTRAINT "radar_flags_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_flags" ADD CONSTRAINT "radar_flags_alert_id_institution_id_radar_alerts_id_institution_id_fk" FOREIGN KEY ("alert_id","institution_id") REFERENCES "public"."radar_alerts"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_flags" ADD CONSTRAINT "radar_flags_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_runs" ADD CONSTRAINT "radar_runs_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "radar_runs" ADD CONSTRAINT "radar_runs_class_id_institution_id_classes_id_institution_id_fk" FOREIGN KEY ("class_id","institution_id") REFERENCES "public"."classes"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_progress" ADD CONSTRAINT "plan_progress_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_progress" ADD CONSTRAINT "plan_progress_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_progress" ADD CONSTRAINT "plan_progress_plan_item_id_institution_id_plan_items_id_institution_id_fk" FOREIGN KEY ("plan_item_id","institution_id") REFERENCES "public"."plan_items"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_sessions" ADD CONSTRAINT "practice_sessions_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_sessions" ADD CONSTRAINT "practice_sessions_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recitations" ADD CONSTRAINT "recitations_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recitations" ADD CONSTRAINT "recitations_student_id_institution_id_students_id_institution_id_fk" FOREIGN KEY ("student_id","institution_id") REFERENCES "public"."students"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recitations" ADD CONSTRAINT "recitations_plan_item_id_institution_id_plan_items_id_institution_id_fk" FOREIGN KEY ("plan_item_id","institution_id") REFERENCES "public"."plan_items"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recitations" ADD CONSTRAINT "recitations_file_id_institution_id_stored_files_id_institution_id_fk" FOREIGN KEY ("file_id","institution_id") REFERENCES "public"."stored_files"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recitations" ADD CONSTRAINT "recitations_graded_by_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("graded_by_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "k12_connections" ADD CONSTRAINT "k12_connections_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_imports" ADD CONSTRAINT "roster_imports_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_imports" ADD CONSTRAINT "roster_imports_uploader_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("uploader_user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_preview_rows" ADD CONSTRAINT "roster_preview_rows_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_preview_rows" ADD CONSTRAINT "roster_preview_rows_roster_import_id_institution_id_roster_imports_id_institution_id_fk" FOREIGN KEY ("roster_import_id","institution_id") REFERENCES "public"."roster_imports"("id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_files" ADD CONSTRAINT "stored_files_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_institution_id_users_id_institution_id_fk" FOREIGN KEY ("user_id","institution_id") REFERENCES "public"."users"("id","institution_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "challenge_entries_student_id_index" ON "challenge_entries" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "challenges_class_id_end_date_index" ON "challenges" USING btree ("class_id","end_date");--> statement-breakpoint
CREATE INDEX "class_teachers_teacher_id_index" ON "class_teachers" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "classes_name_order_index" ON "classes" USING btree ("institution_id","grade",name collate "tr-x-icu");--> statement-breakpoint
CREATE INDEX "parent_links_institution_id_student_id_index" ON "parent_links" USING btree ("institution_id","student_id");--> statement-breakpoint
CREATE INDEX "students_class_id_index" ON "students" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "students_inactive_index" ON "students" USING btree ("institution_id") WHERE not is_active;--> statement-breakpoint
CREATE INDEX "students_name_order_index" ON "students" USING btree ("institution_id",display_name collate "tr-x-icu","id");--> statement-breakpoint
CREATE INDEX "co_studies_student_id_date_index" ON "co_studies" USING btree ("student_id","date");--> statement-breakpoint
CREATE INDEX "co_studies_plan_item_id_index" ON "co_studies" USING btree ("plan_item_id");--> statement-breakpoint
CREATE INDEX "co_studies_student_id_created_at_id_index" ON "co_studies" USING btree ("student_id","created_at","id");--> statement-breakpoint
CREATE INDEX "character_deposits_student_id_created_at_id_index" ON "character_deposits" USING btree ("student_id","created_at","id");--> statement-breakpoint
CREATE INDEX "character_deposits_totals_index" ON "character_deposits" USING btree ("student_id","institution_id","virtue","created_at","points") WHERE voided_at is null;--> statement-breakpoint
CREATE INDEX "goals_student_id_index" ON "goals" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "mentorships_mentor_student_id_index" ON "mentorships" USING btree ("mentor_student_id");--> statement-breakpoint
CREATE INDEX "material_attachments_material_id_index" ON "material_attachments" USING btree ("material_id");--> statement-breakpoint
CREATE INDEX "materials_institution_id_created_at_id_index" ON "materials" USING btree ("institution_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_sender_id_created_at_index" ON "messages" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "thread_read_states_user_id_unread_count_index" ON "thread_read_states" USING btree ("user_id","unread_count");--> statement-breakpoint
CREATE INDEX "threads_teacher_id_index" ON "threads" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_subject_user_id_index" ON "notifications" USING btree ("subject_user_id");--> statement-breakpoint
CREATE INDEX "password_resets_user_id_created_at_index" ON "password_resets" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "pin_failures_institution_id_created_at_index" ON "pin_failures" USING btree ("institution_id","created_at");--> statement-breakpoint
CREATE INDEX "registration_pins_name_hash_index" ON "registration_pins" USING btree ("name_hash");--> statement-breakpoint
CREATE INDEX "registration_pins_student_id_index" ON "registration_pins" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "registration_pins_user_id_index" ON "registration_pins" USING btree ("user_id") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "registration_pins_active_index" ON "registration_pins" USING btree ("institution_id","student_id","expires_at") WHERE used_at is null and revoked_at is null and locked_at is null;--> statement-breakpoint
CREATE INDEX "registration_pins_locked_index" ON "registration_pins" USING btree ("institution_id") WHERE locked_at is not null and revoked_at is null;--> statement-breakpoint
CREATE INDEX "plan_items_institution_id_grade_sort_order_index" ON "plan_items" USING btree ("institution_id","grade","sort_order");--> statement-breakpoint
CREATE INDEX "point_entries_student_id_source_id_index" ON "point_entries" USING btree ("student_id","source_id");--> statement-breakpoint
CREATE INDEX "point_entries_history_index" ON "point_entries" USING btree ("student_id","created_at","id","institution_id","source","points");--> statement-breakpoint
CREATE INDEX "radar_alerts_class_id_created_at_id_index" ON "radar_alerts" USING btree ("class_id","created_at","id");--> statement-breakpoint
CREATE INDEX "radar_alerts_open_index" ON "radar_alerts" USING btree ("class_id") WHERE handled_at is null;--> statement-breakpoint
CREATE INDEX "radar_alerts_missing_reason_index" ON "radar_alerts" USING btree ("institution_id") WHERE reason is null;--> statement-breakpoint
CREATE INDEX "radar_flags_student_id_index" ON "radar_flags" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "plan_progress_passed_index" ON "plan_progress" USING btree ("student_id","plan_item_id","institution_id") WHERE status = 'passed';--> statement-breakpoint
CREATE INDEX "plan_progress_pending_index" ON "plan_progress" USING btree ("student_id") WHERE pending_since is not null;--> statement-breakpoint
CREATE INDEX "practice_sessions_totals_index" ON "practice_sessions" USING btree ("student_id","date","institution_id","counted_seconds");--> statement-breakpoint
CREATE INDEX "recitations_student_id_created_at_id_index" ON "recitations" USING btree ("student_id","created_at","id");--> statement-breakpoint
CREATE INDEX "recitations_plan_item_id_index" ON "recitations" USING btree ("plan_item_id");--> statement-breakpoint
CREATE INDEX "recitations_analyzing_index" ON "recitations" USING btree ("institution_id") WHERE status = 'analyzing';--> statement-breakpoint
CREATE INDEX "recitations_timeline_index" ON "recitations" USING btree ("student_id",coalesce(graded_at, created_at),"id");--> statement-breakpoint
CREATE INDEX "recitations_graded_by_user_id_graded_at_id_index" ON "recitations" USING btree ("graded_by_user_id","graded_at","id");--> statement-breakpoint
CREATE INDEX "recitations_pending_review_index" ON "recitations" USING btree ("student_id","plan_item_id","attempt_number") WHERE is_pending_review;--> statement-breakpoint
CREATE INDEX "roster_imports_institution_id_source_index" ON "roster_imports" USING btree ("institution_id","source");--> statement-breakpoint
CREATE INDEX "roster_preview_rows_page_index" ON "roster_preview_rows" USING btree ("roster_import_id","section","row_index");--> statement-breakpoint
CREATE INDEX "stored_files_institution_id_index" ON "stored_files" USING btree ("institution_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_current_staff_index" ON "users" USING btree ("institution_id",display_name collate "tr-x-icu","id") WHERE role in ('teacher', 'admin') and deleted_at is null;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "challenge_entries" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "challenges" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "class_teachers" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "classes" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "parent_links" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "students" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "co_studies" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "institutions" AS PERMISSIVE FOR ALL TO public USING (id = current_institution_id());--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "celebrated_rewards" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "character_deposits" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "goals" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "mentorships" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "mood_entries" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "student_badges" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "material_attachments" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "materials" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "messages" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "thread_read_states" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "threads" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "notifications" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "password_resets" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "pin_failures" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "registration_pins" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "disabled_plan_items" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "plan_items" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "reference_recordings" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "point_entries" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "radar_alerts" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "radar_flags" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "radar_runs" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "plan_progress" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "practice_sessions" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "recitations" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "k12_connections" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "roster_imports" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "roster_preview_rows" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "stored_files" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "users" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));