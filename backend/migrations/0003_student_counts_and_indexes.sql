CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "student_counts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid DEFAULT current_institution_id() NOT NULL,
	"active_count" integer NOT NULL,
	"registered_count" integer NOT NULL,
	"linked_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "student_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "students_inactive_index";--> statement-breakpoint
DROP INDEX "co_studies_student_id_date_index";--> statement-breakpoint
DROP INDEX "radar_alerts_class_id_created_at_id_index";--> statement-breakpoint
DROP INDEX "users_current_staff_index";--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "parent_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "student_counts" ADD CONSTRAINT "student_counts_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "student_counts_institution_id_index" ON "student_counts" USING btree ("institution_id");--> statement-breakpoint
CREATE INDEX "students_search_index" ON "students" USING gin ("search_name" gin_trgm_ops,"student_number" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "co_studies_totals_index" ON "co_studies" USING btree ("student_id","date","institution_id","voided_at","minutes");--> statement-breakpoint
CREATE INDEX "radar_alerts_page_index" ON "radar_alerts" USING btree ("class_id","created_at","type","id","institution_id","handled_at");--> statement-breakpoint
CREATE INDEX "recitations_results_index" ON "recitations" USING btree ("student_id","institution_id","plan_item_id","created_at","passed","teacher_grade","ai_score","attempt_number");--> statement-breakpoint
CREATE INDEX "users_current_staff_index" ON "users" USING btree ("institution_id",display_name collate "tr-x-icu","id","role","registered_at") WHERE role in ('teacher', 'admin') and deleted_at is null;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "student_counts" AS PERMISSIVE FOR ALL TO public USING (institution_id = (select current_institution_id()));