-- Two organizations, as `pg_dump --data-only` wrote them at the first release.

INSERT INTO auth.accounts (id, email, password_hash, created_at) VALUES
	('a094f27d-07b4-43d4-a075-fe0f39814372', 'ff8934a076b1401e858ffee6b26fb0e3@staff.example', NULL, '2027-03-10 12:00:00+00'),
	('99325a78-bce0-4c69-ab41-07427d33e6ca', '6580650c4c824debaf98f58e4eef4a1d@staff.example', NULL, '2027-03-10 12:00:00+00'),
	('b4236127-794e-43c1-8ce9-8208229774e9', '02eeee983de74444bdca6f9b82c12cbf@staff.example', NULL, '2027-03-10 12:00:00+00'),
	('78588c96-94ee-4c08-924b-d5fd2d1fc4f3', '90d691071543494ba860532943adffb7@staff.example', NULL, '2027-03-10 12:00:00+00'),
	('ab1a4ba0-69de-4384-8186-dd7b535a432b', '7c45a9fd594842bf851f517b858f71f2@staff.example', NULL, '2027-03-10 12:00:00+00'),
	('0bf11609-c7a7-44ef-bd4e-d7b6389bc1c6', '783750d9fe1a4ee99dc6e68b077fe2fb@staff.example', NULL, '2027-03-10 12:00:00+00'),
	('988a90f0-86b2-4101-8267-78e98951388c', 'ad83bca73d644917a7bac5289b9e0bc5@staff.example', NULL, '2027-03-10 12:00:00+00'),
	('82ebee6b-e376-4576-a0af-e3536d6845f3', '82464cbe02e0424aa94729475834d814@staff.example', NULL, '2027-03-08 10:00:00+00'),
	('801d397f-96f8-4e35-921c-b60b7df4e5ec', '6ebcb19a37cc4c0a8a1d30f7e839a934@staff.example', NULL, '2027-03-08 10:00:00+00'),
	('35de0dee-50df-40ac-8fc6-d40f9f93226d', 'e3a25d8d1c254f6f9ec8a32ddc34d4f4@staff.example', NULL, '2027-03-08 10:00:00+00'),
	('028192d2-f99d-489f-b7ce-e199cce728d9', 'd8f6159b1eed46288145e7f9cab4e401@staff.example', NULL, '2027-03-13 10:00:06+00');

INSERT INTO auth.sessions (id, account_id, email_verified_at, created_at, expires_at) VALUES
	('3a1cc186-d024-4a06-9c81-a89d66d67c53', 'a094f27d-07b4-43d4-a075-fe0f39814372', NULL, '2027-03-10 12:00:00+00', '2037-03-10 12:00:00+00'),
	('fa83ac95-4d18-4872-90d6-3d4aaf6cf10b', '99325a78-bce0-4c69-ab41-07427d33e6ca', NULL, '2027-03-10 12:00:00+00', '2037-03-10 12:00:00+00'),
	('002e1e40-8339-4ca1-8d96-a2d33aecb8c1', 'b4236127-794e-43c1-8ce9-8208229774e9', NULL, '2027-03-10 12:00:00+00', '2037-03-10 12:00:00+00'),
	('3800a69b-b6de-40a7-9e7c-2f7b27b88267', '78588c96-94ee-4c08-924b-d5fd2d1fc4f3', NULL, '2027-03-10 12:00:00+00', '2037-03-10 12:00:00+00'),
	('bc7457b0-0094-48b1-8524-929bea0cbe05', 'ab1a4ba0-69de-4384-8186-dd7b535a432b', NULL, '2027-03-10 12:00:00+00', '2037-03-10 12:00:00+00'),
	('99a50f15-f9a0-4bb2-8bd2-b7b980e6c421', '0bf11609-c7a7-44ef-bd4e-d7b6389bc1c6', NULL, '2027-03-10 12:00:00+00', '2037-03-10 12:00:00+00'),
	('265e4d61-25d4-47eb-95ae-c50590b16eeb', '988a90f0-86b2-4101-8267-78e98951388c', NULL, '2027-03-10 12:00:00+00', '2037-03-10 12:00:00+00'),
	('720e8707-e0d2-4f97-9431-c78fd974d65b', '82ebee6b-e376-4576-a0af-e3536d6845f3', NULL, '2027-03-08 10:00:00+00', '2037-03-08 10:00:00+00'),
	('e848dbbb-ca40-4858-8613-92809418bf6d', '801d397f-96f8-4e35-921c-b60b7df4e5ec', NULL, '2027-03-08 10:00:00+00', '2037-03-08 10:00:00+00'),
	('d11855d4-9e2e-4310-9d74-8d4fe403f1b8', '35de0dee-50df-40ac-8fc6-d40f9f93226d', NULL, '2027-03-08 10:00:00+00', '2037-03-08 10:00:00+00'),
	('7af0ddfb-8c59-430e-bdfb-cc8012963c73', '028192d2-f99d-489f-b7ce-e199cce728d9', NULL, '2027-03-13 10:00:06+00', '2037-03-13 10:00:06+00');

INSERT INTO public.organizations (id, name, time_zone, headcount, trial_ends_at, subscription_ends_at, subscription_requested_at, is_checklist_dismissed, created_at) VALUES
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'Acme Ops', 'UTC', 10, '2027-03-24 12:00:00+00', NULL, NULL, false, '2027-03-10 12:00:00+00'),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'Acme Ops', 'UTC', 10, '2027-03-22 10:00:00+00', NULL, NULL, false, '2027-03-08 10:00:00+00');

INSERT INTO public.teams (id, organization_id, name, name_key, created_at, deleted_at) VALUES
	('debd7f7e-1564-4d68-bbd2-9a7241bdd098', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'General', 'general', '2027-03-10 12:00:00+00', NULL),
	('8af75996-76e5-4a13-9a8f-a1e697448806', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'Sales', 'sales', '2027-03-10 12:00:00+00', NULL),
	('1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'Support', 'support', '2027-03-10 12:00:00+00', '2027-03-13 10:00:00+00'),
	('8dc9a166-b288-4afc-bdc5-442cac56e613', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'Legal', 'legal', '2027-03-13 10:00:00+00', NULL),
	('f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'General', 'general', '2027-03-08 10:00:00+00', NULL),
	('e88de0f3-6346-4fb7-840b-4f5da811deb6', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'Sales', 'sales', '2027-03-13 10:00:06+00', NULL);

INSERT INTO public.members (id, organization_id, account_id, team_id, alias, alias_key, avatar, role, time_zone, is_hidden, consented_at, push_token, start_reminder_enabled, end_reminder_enabled, start_email_enabled, joined_at, access_ended_at, removal_due_at, removed_at, active_dates) VALUES
	('48f0e492-2ebf-497d-8216-363e092b8f8c', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a094f27d-07b4-43d4-a075-fe0f39814372', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', 'Admin', 'admin', 'fox', 'hr', 'UTC', false, NULL, NULL, true, true, true, '2027-03-10 12:00:00+00', NULL, NULL, NULL, '{}'),
	('300e774b-3f63-40c2-900d-7090238f8606', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '988a90f0-86b2-4101-8267-78e98951388c', '8af75996-76e5-4a13-9a8f-a1e697448806', 'Former member', '', 'fox', 'employee', 'Pacific/Auckland', false, NULL, NULL, true, true, true, '2027-03-10 12:00:00+00', '2027-03-13 10:00:00+00', NULL, '2027-03-13 10:00:00+00', '{[2027-03-10,2027-03-12)}'),
	('30af6922-8c5e-4ce5-a34d-747a5c11f337', '1dec35ec-4195-40dc-ba5c-954e599c0811', '82ebee6b-e376-4576-a0af-e3536d6845f3', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', 'Fox2f456b0b', 'fox2f456b0b', 'fox', 'hr', 'UTC', false, NULL, NULL, true, true, true, '2027-03-08 10:00:00+00', NULL, NULL, NULL, '{[2027-03-08,2027-03-09)}'),
	('8565622a-04aa-4dca-b92d-a0595e70086f', '1dec35ec-4195-40dc-ba5c-954e599c0811', '801d397f-96f8-4e35-921c-b60b7df4e5ec', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', 'Fox99fe0ae2', 'fox99fe0ae2', 'fox', 'leader', 'UTC', false, NULL, NULL, true, true, true, '2027-03-08 10:00:00+00', NULL, NULL, NULL, '{[2027-03-08,2027-03-09)}'),
	('4eb0c3df-2e09-4325-8ec9-59e48195b06f', '1dec35ec-4195-40dc-ba5c-954e599c0811', '35de0dee-50df-40ac-8fc6-d40f9f93226d', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', 'Fox43ef382c', 'fox43ef382c', 'fox', 'employee', 'UTC', false, NULL, NULL, true, true, true, '2027-03-08 10:00:00+00', NULL, NULL, NULL, '{[2027-03-08,2027-03-09),[2027-03-13,2027-03-14)}'),
	('4f9ee6ca-4284-4701-a835-c6ff797b8845', '1dec35ec-4195-40dc-ba5c-954e599c0811', '028192d2-f99d-489f-b7ce-e199cce728d9', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', 'Former member', '', 'fox', 'employee', 'UTC', false, NULL, NULL, true, true, true, '2027-03-13 10:00:06+00', '2027-03-13 10:00:06+00', NULL, '2027-03-13 10:00:06+00', '{}'),
	('d1a08e8e-28bd-48d7-a9e1-8f385ea8623b', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'b4236127-794e-43c1-8ce9-8208229774e9', '8af75996-76e5-4a13-9a8f-a1e697448806', 'FoxTrot', 'foxtrot', 'fox', 'employee', 'UTC', false, NULL, NULL, true, true, true, '2027-03-10 12:00:00+00', NULL, NULL, NULL, '{[2027-03-10,2027-03-13)}'),
	('397d360f-297b-4d90-97ae-c52e8264e0a8', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '99325a78-bce0-4c69-ab41-07427d33e6ca', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', 'BlueFox', 'bluefox', 'fox', 'employee', 'UTC', false, NULL, NULL, true, true, true, '2027-03-10 12:00:00+00', NULL, NULL, NULL, '{[2027-03-10,2027-03-11)}'),
	('5d0fd7e6-4ed9-4abc-b0a5-f446ede8bf35', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ab1a4ba0-69de-4384-8186-dd7b535a432b', '8af75996-76e5-4a13-9a8f-a1e697448806', 'Straße', 'strasse', 'fox', 'employee', 'Pacific/Auckland', false, NULL, NULL, true, true, true, '2027-03-10 12:00:00+00', NULL, NULL, NULL, '{[2027-03-10,2027-03-14)}'),
	('ebfa6ea2-1af6-4a78-bc7b-42df5eb29b44', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '0bf11609-c7a7-44ef-bd4e-d7b6389bc1c6', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '100% Otter', '100% otter', 'fox', 'employee', 'UTC', false, NULL, NULL, true, true, true, '2027-03-10 12:00:00+00', NULL, NULL, NULL, '{[2027-03-10,2027-03-11),[2027-03-12,2027-03-13)}'),
	('e9a9ff05-b162-4149-b93c-b4d45977ffdc', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '78588c96-94ee-4c08-924b-d5fd2d1fc4f3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', 'CalmOwl', 'calmowl', 'fox', 'employee', 'America/Los_Angeles', true, NULL, NULL, true, true, true, '2027-03-10 12:00:00+00', NULL, NULL, NULL, '{[2027-03-10,2027-03-12)}');

INSERT INTO public.challenges (id, organization_id, scope, team_id, title, description, prize, kind, goal_type, goal, daily_target, daily_cap, scoring, start_date, end_date, published_at, created_by, created_at) VALUES
	('a59cb912-541a-4d99-8e00-81763c18e849', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'org', NULL, 'Steps', NULL, NULL, 'steps', 'total', 5, NULL, NULL, 'total', '2027-03-10', '2027-03-23', '2027-03-10 12:00:00+00', '48f0e492-2ebf-497d-8216-363e092b8f8c', '2027-03-10 12:00:00+00'),
	('1526a441-a7b1-4cb1-8a09-fd351ede766b', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'org', NULL, 'Daily steps', NULL, NULL, 'steps', 'daily', 2, 40, NULL, 'total', '2027-03-10', '2027-03-23', '2027-03-10 12:00:00+00', '48f0e492-2ebf-497d-8216-363e092b8f8c', '2027-03-10 12:00:00+00'),
	('8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'org', NULL, 'Shared steps', NULL, NULL, 'steps', 'shared', 300, NULL, 50, 'total', '2027-03-13', '2027-03-23', '2027-03-10 12:00:00+00', '48f0e492-2ebf-497d-8216-363e092b8f8c', '2027-03-10 12:00:00+00'),
	('ebe1f555-938d-41a2-91e2-b3f4cb57c036', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'org', NULL, 'Running', NULL, NULL, 'running', 'total', 5, NULL, 75.5, 'team_average', '2027-03-10', '2027-03-23', '2027-03-10 12:00:00+00', '48f0e492-2ebf-497d-8216-363e092b8f8c', '2027-03-10 12:00:00+00'),
	('14fa9032-bede-4e99-838c-c9bab2df1a2f', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'org', NULL, 'Meditation', NULL, NULL, 'meditation', 'total', 7, NULL, NULL, 'total', '2027-03-10', '2027-03-23', '2027-03-10 12:00:00+00', '48f0e492-2ebf-497d-8216-363e092b8f8c', '2027-03-10 12:00:00+00'),
	('25314267-ef3d-4f8a-aa76-964fa83dff84', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'org', NULL, 'Ten Pages a Day', NULL, 'A book', 'reading', 'total', 300, NULL, NULL, 'total', '2027-03-08', '2027-03-08', '2027-03-08 10:00:00+00', '30af6922-8c5e-4ce5-a34d-747a5c11f337', '2027-03-08 10:00:00+00'),
	('e669d168-01fd-4b55-ad38-f85eaa8fd67a', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'org', NULL, 'Ten Pages a Day', NULL, NULL, 'reading', 'total', 300, NULL, NULL, 'total', '2027-03-08', '2027-03-17', '2027-03-08 10:00:00+00', '30af6922-8c5e-4ce5-a34d-747a5c11f337', '2027-03-08 10:00:00+00'),
	('88fa9279-7617-4f72-9f4f-108faa9b7de5', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'org', NULL, 'Ten Pages a Day', NULL, NULL, 'reading', 'total', 300, NULL, NULL, 'total', '2027-03-13', '2027-03-19', NULL, '30af6922-8c5e-4ce5-a34d-747a5c11f337', '2027-03-13 10:00:06+00'),
	('5619f681-6e6c-49da-8246-6f5c7f44db42', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'org', NULL, 'Ten Pages a Day', NULL, NULL, 'quiz', 'total', 1, NULL, NULL, 'total', '2027-03-13', '2027-03-19', '2027-03-13 10:00:06+00', '30af6922-8c5e-4ce5-a34d-747a5c11f337', '2027-03-13 10:00:06+00');

INSERT INTO public.participations (id, organization_id, challenge_id, member_id, team_id, joined_at, left_at, joined_spans, exclusion_reason, total, goal_met_at, current_team_id, active_dates) VALUES
	('9b0d86ae-56fa-48d0-8a59-a081e2f9f3ce', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '48f0e492-2ebf-497d-8216-363e092b8f8c', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('3b3cb680-9f59-4daa-a32d-c0d8c0dca9f0', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '48f0e492-2ebf-497d-8216-363e092b8f8c', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('a2f44a91-9e82-4d4c-9b94-917a76cfa873', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', '48f0e492-2ebf-497d-8216-363e092b8f8c', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('c69af45e-0b73-4e99-ba99-34b99b93ba21', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', '48f0e492-2ebf-497d-8216-363e092b8f8c', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('257fbe97-d5c0-496e-9b8e-78460363ec01', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '48f0e492-2ebf-497d-8216-363e092b8f8c', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('9fbc8543-3d4a-4b86-be53-196f78d12f0c', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', '397d360f-297b-4d90-97ae-c52e8264e0a8', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('c3e343d4-e743-489d-8af8-dc06dced277c', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', '397d360f-297b-4d90-97ae-c52e8264e0a8', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('a443ae91-1fa2-4b75-ab84-088c4703b290', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '397d360f-297b-4d90-97ae-c52e8264e0a8', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('73e971e5-37d9-4bef-b88d-89c038102b7a', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', 'd1a08e8e-28bd-48d7-a9e1-8f385ea8623b', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, '8af75996-76e5-4a13-9a8f-a1e697448806', '{}'),
	('b9b5d755-bf83-4107-82d5-61a79dda5c00', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', 'd1a08e8e-28bd-48d7-a9e1-8f385ea8623b', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, '8af75996-76e5-4a13-9a8f-a1e697448806', '{}'),
	('5d9743fc-f924-4007-a579-69b58c070605', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '397d360f-297b-4d90-97ae-c52e8264e0a8', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 70, '2027-03-11 14:00:00+00', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-10,2027-03-11)}'),
	('4c8c9c97-814f-4e5f-aac1-77e14597094e', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', 'd1a08e8e-28bd-48d7-a9e1-8f385ea8623b', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', 'Implausible values', 104, '2027-03-12 13:00:00+00', '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-11,2027-03-13)}'),
	('0be46616-c741-464a-a6ea-941c0035c4b0', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', 'e9a9ff05-b162-4149-b93c-b4d45977ffdc', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 58, '2027-03-12 18:00:00+00', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-11,2027-03-12)}'),
	('2c42e85a-3076-4024-85b8-63e9ceb53efd', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', 'd1a08e8e-28bd-48d7-a9e1-8f385ea8623b', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 41, '2027-03-11 09:00:00+00', '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-11,2027-03-12)}'),
	('42b5b3ab-b972-4500-9112-76e502ad9e06', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '5d0fd7e6-4ed9-4abc-b0a5-f446ede8bf35', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 57, '2027-03-13 03:00:00+00', '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-11,2027-03-12),[2027-03-13,2027-03-14)}'),
	('c89ab7e8-da24-4378-9833-0a0e50c9108b', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', 'ebfa6ea2-1af6-4a78-bc7b-42df5eb29b44', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', '2027-03-11 05:00:00+00', '{"[2027-03-10,2027-03-12)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('16bad390-58c6-4a43-8c35-33a569d8d9d9', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '300e774b-3f63-40c2-900d-7090238f8606', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', '2027-03-13 10:00:00+00', '{"[2027-03-10,2027-03-14)"}', NULL, 20, '2027-03-12 18:00:00+00', NULL, '{[2027-03-10,2027-03-12)}'),
	('fd991ab0-cca9-4532-ad40-9008b04a2c50', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', 'ebfa6ea2-1af6-4a78-bc7b-42df5eb29b44', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('d47a70a7-bdb6-4614-aab5-f3bef0a5f3e3', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', 'ebfa6ea2-1af6-4a78-bc7b-42df5eb29b44', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 62, '2027-03-11 04:00:00+00', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-10,2027-03-11)}'),
	('7b981af0-5a58-4980-a52d-0ccb810d3b96', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', 'ebfa6ea2-1af6-4a78-bc7b-42df5eb29b44', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', '2027-03-11 16:00:00+00', '{"[2027-03-10,2027-03-12)"}', NULL, 7.625, '2027-03-10 22:00:00+00', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-10,2027-03-11)}'),
	('2ea5aa97-5744-4705-afff-2fe5a68f6a42', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', 'ebfa6ea2-1af6-4a78-bc7b-42df5eb29b44', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 1, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-10,2027-03-11),[2027-03-12,2027-03-13)}'),
	('8e255ac4-27fc-47be-ac29-436605035191', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', 'd1a08e8e-28bd-48d7-a9e1-8f385ea8623b', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 9.500, '2027-03-10 22:00:00+00', '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-10,2027-03-11)}'),
	('ecfac7b2-c80e-4de1-bf65-641b878c71ce', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'e669d168-01fd-4b55-ad38-f85eaa8fd67a', '30af6922-8c5e-4ce5-a34d-747a5c11f337', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08 10:00:01+00', NULL, '{"[2027-03-08,)"}', NULL, 300, '2027-03-08 10:00:02+00', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{[2027-03-08,2027-03-09)}'),
	('cd00b1cd-e89c-4398-b13c-a8c5a11fe36e', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', 'e9a9ff05-b162-4149-b93c-b4d45977ffdc', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 1, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-10,2027-03-12)}'),
	('a885c23d-f001-462c-8bff-c8a9a175c1d6', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', 'e9a9ff05-b162-4149-b93c-b4d45977ffdc', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', 'Implausible values', 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('10ddc826-3601-4e9b-8fa9-0b597e48bd7c', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', 'e9a9ff05-b162-4149-b93c-b4d45977ffdc', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 70, '2027-03-11 18:00:00+00', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-11,2027-03-12)}'),
	('c53ca389-ffed-4023-b7bc-4c55a4ccdc1c', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '397d360f-297b-4d90-97ae-c52e8264e0a8', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', '2027-03-13 00:00:00+00', '{"[2027-03-10,2027-03-14)"}', NULL, 0, NULL, 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{}'),
	('af698333-1c3a-4639-888d-a354c8e5c607', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '5d0fd7e6-4ed9-4abc-b0a5-f446ede8bf35', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 3, '2027-03-12 05:00:00+00', '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-10,2027-03-13)}'),
	('8c1b021b-9fcb-49c5-8e68-1c8522c777ab', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', '5d0fd7e6-4ed9-4abc-b0a5-f446ede8bf35', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 36, NULL, '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-13,2027-03-14)}'),
	('8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '5d0fd7e6-4ed9-4abc-b0a5-f446ede8bf35', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 196, '2027-03-11 04:00:00+00', '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-10,2027-03-13)}'),
	('e0ba85de-b5fd-418c-b5cf-e81cf5561d62', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', 'e9a9ff05-b162-4149-b93c-b4d45977ffdc', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 6.750, '2027-03-12 10:00:00+00', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '{[2027-03-11,2027-03-12)}'),
	('f29bd2e6-30dc-4d31-a3ca-c938a7066fcf', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', '5d0fd7e6-4ed9-4abc-b0a5-f446ede8bf35', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10 12:00:00+00', NULL, '{"[2027-03-10,)"}', NULL, 14.00, '2027-03-12 05:00:00+00', '8af75996-76e5-4a13-9a8f-a1e697448806', '{[2027-03-10,2027-03-12)}'),
	('897ec199-2bf1-4fdb-9da0-1f2e6c902dfc', '1dec35ec-4195-40dc-ba5c-954e599c0811', '25314267-ef3d-4f8a-aa76-964fa83dff84', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08 10:00:04+00', NULL, '{"[2027-03-08,)"}', NULL, 400, '2027-03-08 10:00:05+00', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{[2027-03-08,2027-03-09)}'),
	('77bce7d0-0871-44ae-9953-a5ed381b7b42', '1dec35ec-4195-40dc-ba5c-954e599c0811', '5619f681-6e6c-49da-8246-6f5c7f44db42', '30af6922-8c5e-4ce5-a34d-747a5c11f337', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-13 10:00:06+00', NULL, '{"[2027-03-13,)"}', NULL, 0, NULL, 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{}'),
	('a38b2580-2a55-4b59-a89c-50a511c6b604', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '300e774b-3f63-40c2-900d-7090238f8606', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', '2027-03-13 10:00:00+00', '{"[2027-03-10,2027-03-14)"}', NULL, 0, NULL, NULL, '{[2027-03-10,2027-03-11)}'),
	('2535c4ce-40b5-4661-afcd-6f022ebd3f15', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', '300e774b-3f63-40c2-900d-7090238f8606', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', '2027-03-13 10:00:00+00', '{"[2027-03-10,2027-03-14)"}', NULL, 0, NULL, NULL, '{}'),
	('37bbd7d7-b9c2-43e9-88d9-e34d1b1ae9dc', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '300e774b-3f63-40c2-900d-7090238f8606', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', '2027-03-13 10:00:00+00', '{"[2027-03-10,2027-03-14)"}', NULL, 22, '2027-03-11 19:00:00+00', NULL, '{[2027-03-10,2027-03-11)}'),
	('aaf63e50-9cc9-45fc-90b8-b4d67a42d02f', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', '300e774b-3f63-40c2-900d-7090238f8606', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10 12:00:00+00', '2027-03-13 10:00:00+00', '{"[2027-03-10,2027-03-14)"}', NULL, 50, '2027-03-10 22:00:00+00', NULL, '{[2027-03-10,2027-03-12)}'),
	('ca55c6be-1b7f-4a08-aeb7-9e67e772202c', '1dec35ec-4195-40dc-ba5c-954e599c0811', '25314267-ef3d-4f8a-aa76-964fa83dff84', '30af6922-8c5e-4ce5-a34d-747a5c11f337', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08 10:00:00+00', NULL, '{"[2027-03-08,)"}', NULL, 300, '2027-03-08 10:00:01+00', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{[2027-03-08,2027-03-09)}'),
	('47d70aa5-ef9d-4891-94ab-76568b716eeb', '1dec35ec-4195-40dc-ba5c-954e599c0811', '25314267-ef3d-4f8a-aa76-964fa83dff84', '8565622a-04aa-4dca-b92d-a0595e70086f', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08 10:00:02+00', NULL, '{"[2027-03-08,)"}', NULL, 350, '2027-03-08 10:00:03+00', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{[2027-03-08,2027-03-09)}'),
	('861617e6-579d-496d-9436-ab27024add59', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'e669d168-01fd-4b55-ad38-f85eaa8fd67a', '8565622a-04aa-4dca-b92d-a0595e70086f', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08 10:00:03+00', NULL, '{"[2027-03-08,)"}', NULL, 350, '2027-03-08 10:00:04+00', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{[2027-03-08,2027-03-09)}'),
	('a1b1a357-f683-42fb-8fc6-4afb1fe1bebd', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'e669d168-01fd-4b55-ad38-f85eaa8fd67a', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08 10:00:05+00', NULL, '{"[2027-03-08,)"}', NULL, 400, '2027-03-08 10:00:06+00', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{[2027-03-08,2027-03-09)}'),
	('73f61de8-942f-4993-a120-f7ca261f1157', '1dec35ec-4195-40dc-ba5c-954e599c0811', '5619f681-6e6c-49da-8246-6f5c7f44db42', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-13 10:00:06+00', NULL, '{"[2027-03-13,)"}', NULL, 1, '2027-03-13 10:00:06+00', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '{[2027-03-13,2027-03-14)}');

INSERT INTO public.activity_entries (id, organization_id, participation_id, date, value, source, external_id, started_at, ended_at, client_id, recorded_at, created_at) VALUES
	('01a30221-614d-72c3-b28d-505eead6fd0f', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'af698333-1c3a-4639-888d-a354c8e5c607', '2027-03-10', 75, 'health_store', 'steps-2027-03-10-1', NULL, NULL, NULL, NULL, '2027-03-10 14:00:00+00'),
	('01a30221-614d-72c3-b28d-505f388b5ec2', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', '2027-03-10', 75, 'health_store', 'steps-2027-03-10-1', NULL, NULL, NULL, NULL, '2027-03-10 14:00:00+00'),
	('01a30221-614d-72c3-b28d-5060b71c2020', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'af698333-1c3a-4639-888d-a354c8e5c607', '2027-03-10', 43, 'health_store', 'steps-2027-03-10-0', NULL, NULL, NULL, NULL, '2027-03-10 14:00:00+00'),
	('01a30221-614d-72c3-b28d-50611851302d', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', '2027-03-10', 43, 'health_store', 'steps-2027-03-10-0', NULL, NULL, NULL, NULL, '2027-03-10 14:00:00+00'),
	('01a30221-61ca-70ff-9c32-b1552b916466', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8e255ac4-27fc-47be-ac29-436605035191', '2027-03-10', 4.375, 'health_store', 'run-1', '2027-03-09 06:00:00+00', '2027-03-09 06:50:00+00', NULL, NULL, '2027-03-10 16:00:00+00'),
	('01a30221-61ed-750d-88da-9d9e102a8d2e', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'aaf63e50-9cc9-45fc-90b8-b4d67a42d02f', '2027-03-10', 20, 'manual', NULL, NULL, NULL, '0ce0c133-d0e5-44a2-bfea-17dbb3684e93', '2027-03-10 17:00:00+00', '2027-03-10 17:00:00+00'),
	('01a30221-6218-728e-b8df-895d485acf24', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '16bad390-58c6-4a43-8c35-33a569d8d9d9', '2027-03-10', 0, 'manual', NULL, NULL, NULL, 'c57dae27-84f7-4c77-b667-efe43f1787fe', '2027-03-10 21:00:00+00', '2027-03-10 21:00:00+00'),
	('01a30221-6247-76db-aaec-9be1b1667d83', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '2ea5aa97-5744-4705-afff-2fe5a68f6a42', '2027-03-10', 62, 'health_store', 'steps-2027-03-10-0', NULL, NULL, NULL, NULL, '2027-03-11 00:00:00+00'),
	('01a30221-6247-76db-aaec-9be296b94bf2', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'd47a70a7-bdb6-4614-aab5-f3bef0a5f3e3', '2027-03-10', 62, 'health_store', 'steps-2027-03-10-0', NULL, NULL, NULL, NULL, '2027-03-11 00:00:00+00'),
	('01a30221-6247-76db-aaec-9be38a1c8d3d', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '2ea5aa97-5744-4705-afff-2fe5a68f6a42', '2027-03-10', 14, 'health_store', 'steps-2027-03-10-1', NULL, NULL, NULL, NULL, '2027-03-11 00:00:00+00'),
	('01a30221-6247-76db-aaec-9be44cc567ce', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'd47a70a7-bdb6-4614-aab5-f3bef0a5f3e3', '2027-03-10', 14, 'health_store', 'steps-2027-03-10-1', NULL, NULL, NULL, NULL, '2027-03-11 00:00:00+00'),
	('01a30221-625b-7539-a52c-dc5a151f957b', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'cd00b1cd-e89c-4398-b13c-a8c5a11fe36e', '2027-03-10', 30, 'manual', NULL, NULL, NULL, '07cf0782-f24c-41e2-a41a-141a31344f39', '2027-03-11 01:00:00+00', '2027-03-11 01:00:00+00'),
	('01a30221-62f8-71b2-8173-b04bbc31f8e3', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '2c42e85a-3076-4024-85b8-63e9ceb53efd', '2027-03-11', 41, 'manual', NULL, NULL, NULL, 'f44626ba-fae0-4118-925f-89c3456fb0bf', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a30221-6354-75d7-936b-cf94d1106dc4', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '5d9743fc-f924-4007-a579-69b58c070605', '2027-03-10', 70, 'manual', NULL, NULL, NULL, '1c738ec3-6690-47c5-8d3a-882d8aea939e', '2027-03-11 14:00:00+00', '2027-03-11 14:00:00+00'),
	('01a30221-6362-7043-ab27-ccb50dbe0996', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '7b981af0-5a58-4980-a52d-0ccb810d3b96', '2027-03-10', 7.625, 'health_store', 'run-4', '2027-03-09 07:00:00+00', '2027-03-09 07:50:00+00', NULL, NULL, '2027-03-11 15:00:00+00'),
	('01a30221-637c-770a-b758-1bd2de0ae984', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '0be46616-c741-464a-a6ea-941c0035c4b0', '2027-03-11', 6, 'health_store', 'meditation-2027-03-11-1', NULL, NULL, NULL, NULL, '2027-03-11 17:00:00+00'),
	('01a30221-637c-770a-b758-1bd3be6337db', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '0be46616-c741-464a-a6ea-941c0035c4b0', '2027-03-11', 58, 'health_store', 'meditation-2027-03-11-0', NULL, NULL, NULL, NULL, '2027-03-11 17:00:00+00'),
	('01a30221-638a-70dd-ac5f-a27739e04f2e', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'cd00b1cd-e89c-4398-b13c-a8c5a11fe36e', '2027-03-11', 70, 'health_store', 'steps-2027-03-11-1', NULL, NULL, NULL, NULL, '2027-03-11 18:00:00+00'),
	('01a30221-638a-70dd-ac5f-a27822d53095', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '10ddc826-3601-4e9b-8fa9-0b597e48bd7c', '2027-03-11', 70, 'health_store', 'steps-2027-03-11-1', NULL, NULL, NULL, NULL, '2027-03-11 18:00:00+00'),
	('01a30221-61c9-72fc-9e64-c2e863de5563', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8e255ac4-27fc-47be-ac29-436605035191', '2027-03-10', 5.125, 'health_store', 'run-0', '2027-03-10 06:00:00+00', '2027-03-10 06:50:00+00', NULL, NULL, '2027-03-10 16:00:00+00'),
	('01a30221-63d3-749b-ab3d-f6a450b31bfa', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '4c8c9c97-814f-4e5f-aac1-77e14597094e', '2027-03-11', 68, 'health_store', 'meditation-2027-03-11-0', NULL, NULL, NULL, NULL, '2027-03-11 22:00:00+00'),
	('01a30221-644b-7636-9de4-966c5ef20b6c', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'af698333-1c3a-4639-888d-a354c8e5c607', '2027-03-11', 59, 'health_store', 'steps-2027-03-11-1', NULL, NULL, NULL, NULL, '2027-03-12 05:00:00+00'),
	('01a30221-644b-7636-9de4-966db5779efc', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', '2027-03-11', 59, 'health_store', 'steps-2027-03-11-1', NULL, NULL, NULL, NULL, '2027-03-12 05:00:00+00'),
	('01a30221-644b-7636-9de4-966e58e8d06f', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'f29bd2e6-30dc-4d31-a3ca-c938a7066fcf', '2027-03-10', 7.75, 'health_store', 'run-4', '2027-03-10 07:00:00+00', '2027-03-10 07:50:00+00', NULL, NULL, '2027-03-12 05:00:00+00'),
	('01a30221-646b-746e-a2cc-a31c7bc7f68e', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '2ea5aa97-5744-4705-afff-2fe5a68f6a42', '2027-03-12', 23, 'manual', NULL, NULL, NULL, '12dbd202-a3d6-42a2-a992-a86cfae5c953', '2027-03-12 08:00:00+00', '2027-03-12 08:00:00+00'),
	('01a30221-6397-70d2-afb0-887a02df41e9', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a38b2580-2a55-4b59-a89c-50a511c6b604', '2027-03-10', 22, 'health_store', 'steps-2027-03-10-1', NULL, NULL, NULL, NULL, '2027-03-11 19:00:00+00'),
	('01a30221-6397-70d2-afb0-887b670398d7', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '37bbd7d7-b9c2-43e9-88d9-e34d1b1ae9dc', '2027-03-10', 22, 'health_store', 'steps-2027-03-10-1', NULL, NULL, NULL, NULL, '2027-03-11 19:00:00+00'),
	('01a30221-64a0-71e0-9eee-681fc83d54e2', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'e0ba85de-b5fd-418c-b5cf-e81cf5561d62', '2027-03-11', 6.75, 'health_store', 'run-2', '2027-03-12 07:00:00+00', '2027-03-12 07:50:00+00', NULL, NULL, '2027-03-12 10:00:00+00'),
	('01a30221-64b5-739b-ad67-a20e0fae1e32', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8c1b021b-9fcb-49c5-8e68-1c8522c777ab', '2027-03-13', 36, 'manual', NULL, NULL, NULL, '95ad1651-eda6-4016-8879-219517059f24', '2027-03-12 12:00:00+00', '2027-03-12 12:00:00+00'),
	('01a30221-64c1-71be-ae6b-0e60fa5aef48', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '4c8c9c97-814f-4e5f-aac1-77e14597094e', '2027-03-12', 36, 'manual', NULL, NULL, NULL, 'c4e75e0a-20b1-47b7-b1d0-7b1362437a24', '2027-03-12 13:00:00+00', '2027-03-12 13:00:00+00'),
	('01a30221-6397-70d2-afb0-887ca0c60036', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '16bad390-58c6-4a43-8c35-33a569d8d9d9', '2027-03-11', 10, 'health_store', 'meditation-2027-03-11-0', NULL, NULL, NULL, NULL, '2027-03-11 19:00:00+00'),
	('01a30221-64cf-764e-aa98-9d9e6101a675', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '16bad390-58c6-4a43-8c35-33a569d8d9d9', '2027-03-10', 10, 'health_store', 'meditation-2027-03-10-0', NULL, NULL, NULL, NULL, '2027-03-12 14:00:00+00'),
	('01a30221-64f5-7304-907e-9c688d4f79f4', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'af698333-1c3a-4639-888d-a354c8e5c607', '2027-03-12', 62, 'health_store', 'steps-2027-03-12-1', NULL, NULL, NULL, NULL, '2027-03-12 17:00:00+00'),
	('01a30221-64f5-7304-907e-9c69471f2d62', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', '2027-03-12', 62, 'health_store', 'steps-2027-03-12-1', NULL, NULL, NULL, NULL, '2027-03-12 17:00:00+00'),
	('01a30221-64f5-7304-907e-9c6aea5446d1', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'f29bd2e6-30dc-4d31-a3ca-c938a7066fcf', '2027-03-11', 6.25, 'health_store', 'run-5', '2027-03-11 06:00:00+00', '2027-03-11 06:50:00+00', NULL, NULL, '2027-03-12 17:00:00+00'),
	('01a30221-6518-75cf-b7db-aa3d47833dff', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'aaf63e50-9cc9-45fc-90b8-b4d67a42d02f', '2027-03-11', 30, 'manual', NULL, NULL, NULL, 'a9945cb1-731a-408a-84bc-f9fd35cbda40', '2027-03-12 19:00:00+00', '2027-03-12 19:00:00+00'),
	('01a30221-658f-74df-a79e-705c54d3fe5f', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '42b5b3ab-b972-4500-9112-76e502ad9e06', '2027-03-11', 1, 'health_store', 'meditation-2027-03-11-0', NULL, NULL, NULL, NULL, '2027-03-13 04:00:00+00'),
	('01a30221-6581-7272-8b69-3f11256a9f01', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '42b5b3ab-b972-4500-9112-76e502ad9e06', '2027-03-13', 56, 'health_store', 'meditation-2027-03-13-0', NULL, NULL, NULL, NULL, '2027-03-13 03:00:00+00'),
	('01a30221-667f-7026-9691-3a607b9324fc', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'ca55c6be-1b7f-4a08-aeb7-9e67e772202c', '2027-03-08', 300, 'manual', NULL, NULL, NULL, '852204b2-97c7-467d-8e67-b1c2c998d8b4', '2027-03-08 10:00:01+00', '2027-03-08 10:00:01+00'),
	('01a30221-6697-70d7-bca3-c1b4b6e44ed7', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'ecfac7b2-c80e-4de1-bf65-641b878c71ce', '2027-03-08', 300, 'manual', NULL, NULL, NULL, 'c2606c5d-99e2-4335-8f30-c48bf6f14865', '2027-03-08 10:00:02+00', '2027-03-08 10:00:02+00'),
	('01a30221-66b0-73f1-8cbe-2bd562f38afc', '1dec35ec-4195-40dc-ba5c-954e599c0811', '47d70aa5-ef9d-4891-94ab-76568b716eeb', '2027-03-08', 350, 'manual', NULL, NULL, NULL, 'a402aeee-aa2b-4726-bb68-dc3ac9dc5b92', '2027-03-08 10:00:03+00', '2027-03-08 10:00:03+00'),
	('01a30221-66db-72c1-a4ac-c01980c81ea9', '1dec35ec-4195-40dc-ba5c-954e599c0811', '861617e6-579d-496d-9436-ab27024add59', '2027-03-08', 350, 'manual', NULL, NULL, NULL, '5fd86367-1e1a-4664-9249-6053692b0f53', '2027-03-08 10:00:04+00', '2027-03-08 10:00:04+00'),
	('01a30221-6700-74f8-9e78-4b64d8b3ab4f', '1dec35ec-4195-40dc-ba5c-954e599c0811', '897ec199-2bf1-4fdb-9da0-1f2e6c902dfc', '2027-03-08', 400, 'manual', NULL, NULL, NULL, '007b53ba-ea1f-4996-8b97-3986856e08eb', '2027-03-08 10:00:05+00', '2027-03-08 10:00:05+00'),
	('01a30221-6746-75fd-b9c3-b7fdc4177446', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'a1b1a357-f683-42fb-8fc6-4afb1fe1bebd', '2027-03-08', 400, 'manual', NULL, NULL, NULL, '88b4ea2c-9260-4053-80e2-b3196eb2eb64', '2027-03-08 10:00:06+00', '2027-03-08 10:00:06+00'),
	('01a30221-67e3-7520-9f57-756e5a6f4d07', '1dec35ec-4195-40dc-ba5c-954e599c0811', '73f61de8-942f-4993-a120-f7ca261f1157', '2027-03-13', 1, 'manual', NULL, NULL, NULL, NULL, '2027-03-13 10:00:06+00', '2027-03-13 10:00:06+00');

INSERT INTO public.announcements (id, organization_id, challenge_id, team_id, author_id, author_role, text, publish_at, is_event_pending) VALUES
	('01a30221-6759-7237-bb4d-197ba3a5b201', '1dec35ec-4195-40dc-ba5c-954e599c0811', 'e669d168-01fd-4b55-ad38-f85eaa8fd67a', NULL, '30af6922-8c5e-4ce5-a34d-747a5c11f337', 'hr', 'Halfway there', '2027-03-13 10:00:06+00', false);

INSERT INTO public.challenge_results (challenge_id, organization_id, recorded_at, is_shared_goal_met) VALUES
	('25314267-ef3d-4f8a-aa76-964fa83dff84', '1dec35ec-4195-40dc-ba5c-954e599c0811', '2027-03-13 10:00:06+00', false);

INSERT INTO public.cheers (id, organization_id, sender_id, recipient_id, feed_item_id, reaction, created_at) VALUES
	('3bdcdecc-bee7-4b35-af79-ca26afdcb34f', '1dec35ec-4195-40dc-ba5c-954e599c0811', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', '8565622a-04aa-4dca-b92d-a0595e70086f', NULL, 'clap', '2027-03-13 10:00:06+00'),
	('ef34ba9a-e2f9-47e9-bf13-3af49c4097d0', '1dec35ec-4195-40dc-ba5c-954e599c0811', '8565622a-04aa-4dca-b92d-a0595e70086f', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', NULL, 'clap', '2027-03-13 10:00:06+00');

INSERT INTO public.connections (organization_id, member_id, provider, status, last_sync_at, strava_athlete_id) VALUES
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebfa6ea2-1af6-4a78-bc7b-42df5eb29b44', 'health_store', 'connected', '2027-03-11 15:00:00+00', NULL),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'd1a08e8e-28bd-48d7-a9e1-8f385ea8623b', 'health_store', 'connected', '2027-03-11 22:00:00+00', NULL),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'e9a9ff05-b162-4149-b93c-b4d45977ffdc', 'health_store', 'connected', '2027-03-12 10:00:00+00', NULL),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '300e774b-3f63-40c2-900d-7090238f8606', 'health_store', 'connected', '2027-03-12 14:00:00+00', NULL),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '5d0fd7e6-4ed9-4abc-b0a5-f446ede8bf35', 'health_store', 'connected', '2027-03-13 04:00:00+00', NULL),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', 'health_store', 'connected', '2027-03-13 10:00:06+00', NULL);

INSERT INTO public.content_reports (organization_id, reporter_id, target_id, reported_member_id, created_at) VALUES
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', '8565622a-04aa-4dca-b92d-a0595e70086f', '8565622a-04aa-4dca-b92d-a0595e70086f', '2027-03-13 10:00:06+00'),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '8565622a-04aa-4dca-b92d-a0595e70086f', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', '2027-03-13 10:00:06+00');

INSERT INTO public.daily_aggregates (organization_id, challenge_id, team_id, date, active_members, sum_value, sum_score) VALUES
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10', 1, 75, 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10', 1, 62, 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10', 1, 62, 62),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-11', 1, 41, 41),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10', 2, 145, 145),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-11', 1, 70, 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-11', 1, 70, 70),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10', 2, 17.125, 17.125),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10', 1, 20.000, 20.000),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 1, 59, 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 1, 59, 59),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10', 1, 7.75, 7.75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-12', 1, 23, 0),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10', 2, 52, 0),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10', 1, 22, 22),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8b521a54-ea1e-48c5-a48f-cdfcf7dfb341', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-13', 1, 36, 36),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-10', 1, 10, 10),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-11', 2, 68, 68),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '1526a441-a7b1-4cb1-8a09-fd351ede766b', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-12', 1, 62, 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a59cb912-541a-4d99-8e00-81763c18e849', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-12', 1, 62, 62),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 1, 6.25, 6.25),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'ebe1f555-938d-41a2-91e2-b3f4cb57c036', '1e40a72a-1fc6-4c24-b1e8-f0e6b2596ce9', '2027-03-11', 2, 36.75, 36.75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 1, 1, 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-13', 1, 56, 56),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-11', 1, 0, 0),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '14fa9032-bede-4e99-838c-c9bab2df1a2f', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-12', 1, 0, 0),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '25314267-ef3d-4f8a-aa76-964fa83dff84', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08', 3, 1050, 1050),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'e669d168-01fd-4b55-ad38-f85eaa8fd67a', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08', 3, 1050, 1050),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '5619f681-6e6c-49da-8246-6f5c7f44db42', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-13', 1, 1, 1);

INSERT INTO public.final_ranks (participation_id, organization_id, rank) VALUES
	('897ec199-2bf1-4fdb-9da0-1f2e6c902dfc', '1dec35ec-4195-40dc-ba5c-954e599c0811', 1),
	('ca55c6be-1b7f-4a08-aeb7-9e67e772202c', '1dec35ec-4195-40dc-ba5c-954e599c0811', 3),
	('47d70aa5-ef9d-4891-94ab-76568b716eeb', '1dec35ec-4195-40dc-ba5c-954e599c0811', 2);

INSERT INTO public.invitation_batches (id, organization_id, invitation_count, expires_at, created_at, revoked_at) VALUES
	('6587951e-f4f0-4e8b-b73b-9d3931050d92', '1dec35ec-4195-40dc-ba5c-954e599c0811', 1, '2027-04-12 10:00:06+00', '2027-03-13 10:00:06+00', NULL);

INSERT INTO public.invites (id, organization_id, code, team_id, batch_id, expires_at, max_uses, uses, created_at, revoked_at) VALUES
	('42e233f1-93bf-4be7-88eb-15fb7c86bb66', '1dec35ec-4195-40dc-ba5c-954e599c0811', '29QVN4P4', NULL, NULL, '2027-03-20 10:00:06+00', 5, 0, '2027-03-13 10:00:06+00', NULL),
	('ea991fa2-ca26-436c-b18c-94b66c86fc20', '1dec35ec-4195-40dc-ba5c-954e599c0811', '2SZQ9NKK', NULL, '6587951e-f4f0-4e8b-b73b-9d3931050d92', '2027-04-12 10:00:06+00', 1, 0, '2027-03-13 10:00:06+00', NULL);

INSERT INTO public.member_blocks (id, organization_id, member_id, alias, address_hash, account_id, created_at) VALUES
	('7f951ad8-ff1a-4f29-ae5a-11823ca95fb7', 'dc4dab26-8850-4d7d-81c1-90f73dde73e3', '300e774b-3f63-40c2-900d-7090238f8606', 'Red_Panda', NULL, NULL, '2027-03-13 10:00:00+00'),
	('770a909b-7078-4d5e-b1ff-d6853f8256ac', '1dec35ec-4195-40dc-ba5c-954e599c0811', '4f9ee6ca-4284-4701-a835-c6ff797b8845', 'Foxda97960f', NULL, NULL, '2027-03-13 10:00:06+00');

INSERT INTO public.notifications (id, organization_id, member_id, kind, challenge_id, sender_id, reaction, is_read, created_at) VALUES
	('01a30221-6803-73c9-a5e0-db2b3112762c', '1dec35ec-4195-40dc-ba5c-954e599c0811', '8565622a-04aa-4dca-b92d-a0595e70086f', 'cheer', NULL, '4eb0c3df-2e09-4325-8ec9-59e48195b06f', 'clap', false, '2027-03-13 10:00:06+00'),
	('01a30221-6829-7745-8b44-4b860b7b5deb', '1dec35ec-4195-40dc-ba5c-954e599c0811', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', 'cheer', NULL, '8565622a-04aa-4dca-b92d-a0595e70086f', 'clap', false, '2027-03-13 10:00:06+00'),
	('01a30221-68cc-76a8-ae31-d77a8f6b7446', '1dec35ec-4195-40dc-ba5c-954e599c0811', '30af6922-8c5e-4ce5-a34d-747a5c11f337', 'prize_won', '25314267-ef3d-4f8a-aa76-964fa83dff84', NULL, NULL, false, '2027-03-13 10:00:06+00'),
	('01a30221-68cc-76a8-ae31-d77b2b670e5e', '1dec35ec-4195-40dc-ba5c-954e599c0811', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', 'prize_won', '25314267-ef3d-4f8a-aa76-964fa83dff84', NULL, NULL, false, '2027-03-13 10:00:06+00'),
	('01a30221-68cc-76a8-ae31-d77c77f822fe', '1dec35ec-4195-40dc-ba5c-954e599c0811', '8565622a-04aa-4dca-b92d-a0595e70086f', 'prize_won', '25314267-ef3d-4f8a-aa76-964fa83dff84', NULL, NULL, false, '2027-03-13 10:00:06+00');

INSERT INTO public.participation_daily_totals (organization_id, participation_id, date, value) VALUES
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', '2027-03-10', 75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'af698333-1c3a-4639-888d-a354c8e5c607', '2027-03-10', 75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'aaf63e50-9cc9-45fc-90b8-b4d67a42d02f', '2027-03-10', 20),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '2ea5aa97-5744-4705-afff-2fe5a68f6a42', '2027-03-10', 62),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'd47a70a7-bdb6-4614-aab5-f3bef0a5f3e3', '2027-03-10', 62),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'cd00b1cd-e89c-4398-b13c-a8c5a11fe36e', '2027-03-10', 30),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '2c42e85a-3076-4024-85b8-63e9ceb53efd', '2027-03-11', 41),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '5d9743fc-f924-4007-a579-69b58c070605', '2027-03-10', 70),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '7b981af0-5a58-4980-a52d-0ccb810d3b96', '2027-03-10', 7.625),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '0be46616-c741-464a-a6ea-941c0035c4b0', '2027-03-11', 58),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '10ddc826-3601-4e9b-8fa9-0b597e48bd7c', '2027-03-11', 70),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'cd00b1cd-e89c-4398-b13c-a8c5a11fe36e', '2027-03-11', 70),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '4c8c9c97-814f-4e5f-aac1-77e14597094e', '2027-03-11', 68),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8e255ac4-27fc-47be-ac29-436605035191', '2027-03-10', 9.500),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', '2027-03-11', 59),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'af698333-1c3a-4639-888d-a354c8e5c607', '2027-03-11', 59),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'f29bd2e6-30dc-4d31-a3ca-c938a7066fcf', '2027-03-10', 7.75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '2ea5aa97-5744-4705-afff-2fe5a68f6a42', '2027-03-12', 23),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '37bbd7d7-b9c2-43e9-88d9-e34d1b1ae9dc', '2027-03-10', 22),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'a38b2580-2a55-4b59-a89c-50a511c6b604', '2027-03-10', 22),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'e0ba85de-b5fd-418c-b5cf-e81cf5561d62', '2027-03-11', 6.75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8c1b021b-9fcb-49c5-8e68-1c8522c777ab', '2027-03-13', 36),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '4c8c9c97-814f-4e5f-aac1-77e14597094e', '2027-03-12', 36),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '16bad390-58c6-4a43-8c35-33a569d8d9d9', '2027-03-10', 10),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '16bad390-58c6-4a43-8c35-33a569d8d9d9', '2027-03-11', 10),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8ab3bdbf-218a-4fc1-b47a-2b29b54fd87a', '2027-03-12', 62),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'af698333-1c3a-4639-888d-a354c8e5c607', '2027-03-12', 62),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'f29bd2e6-30dc-4d31-a3ca-c938a7066fcf', '2027-03-11', 6.25),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'aaf63e50-9cc9-45fc-90b8-b4d67a42d02f', '2027-03-11', 30),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '42b5b3ab-b972-4500-9112-76e502ad9e06', '2027-03-11', 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '42b5b3ab-b972-4500-9112-76e502ad9e06', '2027-03-13', 56),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'ca55c6be-1b7f-4a08-aeb7-9e67e772202c', '2027-03-08', 300),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'ecfac7b2-c80e-4de1-bf65-641b878c71ce', '2027-03-08', 300),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '47d70aa5-ef9d-4891-94ab-76568b716eeb', '2027-03-08', 350),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '861617e6-579d-496d-9436-ab27024add59', '2027-03-08', 350),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '897ec199-2bf1-4fdb-9da0-1f2e6c902dfc', '2027-03-08', 400),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'a1b1a357-f683-42fb-8fc6-4afb1fe1bebd', '2027-03-08', 400),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', '73f61de8-942f-4993-a120-f7ca261f1157', '2027-03-13', 1);

INSERT INTO public.prizes (participation_id, organization_id, challenge_id, rank, claim_code, awarded_at, redeemed_at) VALUES
	('897ec199-2bf1-4fdb-9da0-1f2e6c902dfc', '1dec35ec-4195-40dc-ba5c-954e599c0811', '25314267-ef3d-4f8a-aa76-964fa83dff84', 1, 'FVK5BKKS', '2027-03-13 10:00:06+00', NULL),
	('ca55c6be-1b7f-4a08-aeb7-9e67e772202c', '1dec35ec-4195-40dc-ba5c-954e599c0811', '25314267-ef3d-4f8a-aa76-964fa83dff84', 3, 'KCYX5UKN', '2027-03-13 10:00:06+00', NULL),
	('47d70aa5-ef9d-4891-94ab-76568b716eeb', '1dec35ec-4195-40dc-ba5c-954e599c0811', '25314267-ef3d-4f8a-aa76-964fa83dff84', 2, 'DUJT3VEH', '2027-03-13 10:00:06+00', NULL);

INSERT INTO public.quiz_attempts (id, organization_id, challenge_id, member_id, answers, score, submitted_at) VALUES
	('01fc794f-7746-4a5a-a732-10d670c5bc0b', '1dec35ec-4195-40dc-ba5c-954e599c0811', '5619f681-6e6c-49da-8246-6f5c7f44db42', '4eb0c3df-2e09-4325-8ec9-59e48195b06f', '{0}', 1, '2027-03-13 10:00:06+00');

INSERT INTO public.quiz_questions (id, organization_id, challenge_id, question_index, text, options, correct_index) VALUES
	('80cb7b7f-1d79-4a5b-90c9-0e2347a709b0', '1dec35ec-4195-40dc-ba5c-954e599c0811', '5619f681-6e6c-49da-8246-6f5c7f44db42', 0, 'Which is a fruit?', '{Plum,Leek}', 0);

INSERT INTO public.rate_limit_windows (limit_name, key_hash, used_count, expires_at) VALUES
	('createAnnouncement', '\xcc7f53ca6ba7f691a5eff009762c7ed492d6d7ce48f8ebf2428de1c6869ef697', 1, '2027-03-13 11:00:06+00'),
	('createChallenge', '\xcc7f53ca6ba7f691a5eff009762c7ed492d6d7ce48f8ebf2428de1c6869ef697', 2, '2027-03-14 10:00:06+00'),
	('sendCheer', '\xf40a45c971e04f4f72e1a3222692a1620fb82f6d09e227b057eb888214b339fd', 1, '2027-03-13 11:00:06+00'),
	('cheerTeammate', '\xdd282dc48fbea880988f5cfa4e3d661a4331c0c1b34944ec21fb1450cbf87843', 1, '2027-03-14 10:00:06+00'),
	('reportContent', '\xf40a45c971e04f4f72e1a3222692a1620fb82f6d09e227b057eb888214b339fd', 1, '2027-03-14 10:00:06+00'),
	('sendCheer', '\x6300b1e1a93b67d34f230bbf61e2bca50fef52b6361d7417adff4fd513f5daea', 1, '2027-03-13 11:00:06+00'),
	('cheerTeammate', '\x3dce8ecb47c293f1e5e86574621ff9caa9c1f8caf6bea19bc10a7d0285299383', 1, '2027-03-14 10:00:06+00'),
	('reportContent', '\x6300b1e1a93b67d34f230bbf61e2bca50fef52b6361d7417adff4fd513f5daea', 1, '2027-03-14 10:00:06+00'),
	('trialInvitations', '\xa77b71230c46f6a2f6cb8a8074286598a0db2d36b407a3ca5a61d33e19e6c06e', 1, '2027-03-14 10:00:06+00'),
	('trialInvitations', '\x359dc2a8d03c156c21d3a57892b8dd8fcee68a2db1b37c7832818c90446287dd', 1, '2027-03-14 10:00:06+00'),
	('createReport', '\xcc7f53ca6ba7f691a5eff009762c7ed492d6d7ce48f8ebf2428de1c6869ef697', 1, '2027-03-13 11:00:06+00');

INSERT INTO public.reports (id, organization_id, created_by, metrics, from_date, to_date, group_by, format, byte_count, is_stored, created_at, expires_at) VALUES
	('01a30221-687a-7710-8b71-81cee3b2aef4', '1dec35ec-4195-40dc-ba5c-954e599c0811', '30af6922-8c5e-4ce5-a34d-747a5c11f337', '{participation_rate,active_members,totals,top_members}', '2027-03-07', '2027-03-13', 'challenge', 'csv', 436, true, '2027-03-13 10:00:06+00', '2027-03-20 10:00:06+00');

INSERT INTO public.team_daily_activity (organization_id, team_id, date, active_members) VALUES
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10', 2),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-11', 2),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-12', 2),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-13', 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10', 3),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 1),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-12', 1),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08', 3),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-13', 1);

INSERT INTO public.team_daily_totals (organization_id, team_id, date, kind, sum_value) VALUES
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 'meditation', 58),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10', 'steps', 75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-10', 'running', 17.250),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-11', 'steps', 100),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-11', 'running', 6.25),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-12', 'steps', 62),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-13', 'steps', 36),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10', 'steps', 162),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-10', 'running', 7.625),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 'steps', 70),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-11', 'running', 6.75),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', 'debd7f7e-1564-4d68-bbd2-9a7241bdd098', '2027-03-12', 'steps', 23),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-13', 'meditation', 56),
	('dc4dab26-8850-4d7d-81c1-90f73dde73e3', '8af75996-76e5-4a13-9a8f-a1e697448806', '2027-03-11', 'meditation', 1),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-08', 'reading', 1050),
	('1dec35ec-4195-40dc-ba5c-954e599c0811', 'f262feb0-fdc4-4e69-9590-cf58d41ffe6f', '2027-03-13', 'quiz', 1);
