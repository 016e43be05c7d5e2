-- The rows of a small database that version 1.0.0 wrote, from pg_dump --data-only. Never edit it.

INSERT INTO public.media (id, kind, file_name, content_type, size_bytes, duration_sec, was_referenced, created_at) VALUES
	('8e7861cb-87c0-4a96-bc02-18c0463a1daf', 'image', 'large.webp', 'image/webp', 20722, NULL, true, '2027-01-11 01:46:50.375+00'),
	('b29e128f-74e4-46a6-9f13-e8a75dade1e8', 'image', 'large.webp', 'image/webp', 20400, NULL, true, '2027-01-11 01:46:50.375+00'),
	('d0a12f08-d801-47b2-8a05-84d901c71849', 'image', 'large.webp', 'image/webp', 16060, NULL, true, '2027-01-11 01:46:50.375+00'),
	('e57df26d-7052-4bc6-9fc8-6b6b2b7ba7c6', 'image', 'large.webp', 'image/webp', 21944, NULL, true, '2027-01-11 01:46:50.375+00'),
	('2dde1807-51cd-4cb8-8a96-548af5524ac4', 'image', 'large.webp', 'image/webp', 17476, NULL, true, '2027-01-11 01:46:50.375+00'),
	('d4c55c2a-d14a-4759-b236-88eb55892246', 'image', 'large.webp', 'image/webp', 18136, NULL, true, '2027-01-11 01:46:50.375+00'),
	('053192ea-52f2-4cbf-a211-233e564fe865', 'image', 'large.webp', 'image/webp', 6408, NULL, true, '2027-01-11 01:46:52.104+00'),
	('8040ea07-7679-462f-84d7-937ad6dbec81', 'image', 'large.webp', 'image/webp', 11192, NULL, true, '2027-01-11 01:46:52.104+00'),
	('f8084203-cf1e-4509-8399-3f06a473330b', 'image', 'large.webp', 'image/webp', 10252, NULL, true, '2027-01-11 01:46:52.104+00'),
	('db81c76b-d415-479d-931f-3cecfa09f9a7', 'audio', 'audio.mp3', 'audio/mpeg', 136508, 34, true, '2027-01-11 01:46:52.104+00'),
	('430a9c86-5b1a-45ba-b8e2-c3af861883d1', 'audio', 'audio.mp3', 'audio/mpeg', 147609, 37, true, '2027-01-11 01:46:52.104+00'),
	('6d467688-73c9-42ca-83e5-e2e5eaa53230', 'audio', 'audio.mp3', 'audio/mpeg', 138925, 35, true, '2027-01-11 01:46:52.104+00'),
	('50804ad9-8056-4920-a1e9-0d8e7e5a2170', 'audio', 'audio.mp3', 'audio/mpeg', 134219, 33, true, '2027-01-11 01:46:52.104+00'),
	('95e76e33-79a6-49de-a8d7-9b4fd783e9ca', 'audio', 'audio.mp3', 'audio/mpeg', 8482, 2, true, '2027-01-11 01:46:52.104+00');

INSERT INTO public.arabic_letters (id, version, created_at, updated_at, "position", text_ar, name, name_ar, transliteration, pronunciation, example_ar, example_transliteration, example_fr, audio_id) VALUES
	('390c78a2-f1bc-8168-8f06-95bff77750d3', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 1, 'ا', 'Alif', 'أَلِف', 'ā', 'Allonge le son « a ». Il porte aussi la hamza (ء), un bref arrêt de la voix.', 'أَسَد', 'asad', 'Lion', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca'),
	('06628b44-946a-8687-86bf-79226ebfd4ca', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 2, 'ب', 'Bāʾ', 'بَاء', 'b', 'Comme le « b » de « bateau ».', 'بَاب', 'bāb', 'Porte', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca');

INSERT INTO public.calendar_events (id, version, created_at, updated_at, hijri_month, hijri_day, day_count, title, description) VALUES
	('dc98433e-29eb-866b-8d68-17ae982fceb8', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 9, 1, 30, 'Mois de Ramadan', 'Le Ramadan est le mois où le Coran a été révélé. Son jeûne, de l’aube au coucher du soleil, est l’un des cinq piliers de l’islam (Coran 2:183-187). Le mois compte 29 ou 30 jours.

## Pendant ce mois

- Prendre le repas d’avant l’aube, et rompre le jeûne sans tarder au coucher du soleil (al-Bukhārī et Muslim).
- Prier la nuit, lire le Coran et multiplier les aumônes.
- La personne malade ou en voyage peut rattraper ses jours plus tard (Coran 2:185).

La première prière de tarawih a lieu le soir qui précède le premier jour de jeûne.'),
	('25b952f2-0c02-8cf0-825a-d3a117674466', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 9, 21, 10, 'Les dix dernières nuits', 'Les dix dernières nuits du Ramadan abritent la nuit du Destin, Laylat al-Qadr, qui vaut mieux que mille mois (Coran 97:1-3). Le Prophète (paix et salut sur lui) a demandé de la rechercher parmi les nuits impaires de cette période (al-Bukhārī).

La première de ces nuits commence la veille de la date indiquée, au coucher du soleil.

## Pendant ces nuits

- Veiller en prière, lire le Coran et demander pardon.
- Faire, pour qui le peut, la retraite à la mosquée, à l’exemple du Prophète (al-Bukhārī et Muslim).
- Préparer la zakat al-fitr, à remettre avant la prière de l’Aïd.');

INSERT INTO public.content_keys (key, loaded_at) VALUES
	('occasion/morning', '2027-01-11 01:46:50.375+00'),
	('invocation/morning-sovereignty', '2027-01-11 01:46:50.375+00'),
	('invocation/morning-by-you', '2027-01-11 01:46:50.375+00'),
	('divineName/name-1', '2027-01-11 01:46:50.375+00'),
	('divineName/name-2', '2027-01-11 01:46:50.375+00'),
	('glossaryTerm/adab', '2027-01-11 01:46:50.375+00'),
	('glossaryTerm/adhan', '2027-01-11 01:46:50.375+00'),
	('glossaryTerm/ahl-al-bayt', '2027-01-11 01:46:50.375+00'),
	('arabicLetter/alif', '2027-01-11 01:46:50.375+00'),
	('arabicLetter/ba', '2027-01-11 01:46:50.375+00'),
	('vocabularyList/greetings', '2027-01-11 01:46:50.375+00'),
	('vocabularyWord/greetings-as-salamu-alaykum', '2027-01-11 01:46:50.375+00'),
	('vocabularyWord/greetings-wa-alaykumu-s-salam', '2027-01-11 01:46:50.375+00'),
	('quizTheme/prayer', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-daily-count', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-maghrib-units', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-fajr-units', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-dhuhr-units', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-ruku', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-prostration-count', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-adhan', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-wudu-head', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-friday-units', '2027-01-11 01:46:50.375+00'),
	('quizQuestion/prayer-forgetfulness', '2027-01-11 01:46:50.375+00'),
	('quran/text', '2027-01-11 01:46:50.375+00'),
	('guideItem/intentions', '2027-01-11 01:46:50.375+00'),
	('guideItem/dry-ablution', '2027-01-11 01:46:50.375+00'),
	('calendarEvent/ramadan', '2027-01-11 01:46:50.375+00'),
	('calendarEvent/last-ten-nights', '2027-01-11 01:46:50.375+00'),
	('procedureStep/be-emergency', '2027-01-11 01:46:50.375+00'),
	('procedureStep/be-certificate', '2027-01-11 01:46:50.375+00'),
	('procedureStep/be-declaration', '2027-01-11 01:46:50.375+00'),
	('procedureStep/be-washing', '2027-01-11 01:46:50.375+00'),
	('procedureStep/be-prayer', '2027-01-11 01:46:50.375+00'),
	('procedureStep/be-burial', '2027-01-11 01:46:50.375+00'),
	('travelCountry/ma', '2027-01-11 01:46:50.375+00'),
	('demo/users', '2027-01-11 01:46:52.104+00'),
	('demo/news', '2027-01-11 01:46:52.104+00'),
	('demo/lessons', '2027-01-11 01:46:52.104+00'),
	('demo/guide', '2027-01-11 01:46:52.104+00'),
	('demo/partners', '2027-01-11 01:46:52.104+00'),
	('demo/referenceAudio', '2027-01-11 01:46:52.104+00'),
	('demo/questions', '2027-01-11 01:46:52.104+00'),
	('demo/recitation', '2027-01-11 01:46:52.104+00');

INSERT INTO public.users (id, version, created_at, updated_at, email, display_name, password_hash, role, scholar_title, is_active) VALUES
	('18162efa-8967-4b14-872c-f063c6751abd', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 'redaction@oulfa.test', 'Équipe de rédaction', '$argon2id$v=19$m=19456,t=2,p=1$6uS5IdwjJzXzUFw/q8Bw0g$IColBTT5zHTtEAtbQqOI/KahVdQYXKWcnUG+5VEKhd0', 'editor', NULL, true),
	('acfb37a0-6a21-4585-965f-3f23be5723f8', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 'savant@oulfa.test', 'Savant de démonstration', '$argon2id$v=19$m=19456,t=2,p=1$A5saLfjnsapzfuLIKLLEag$mijfjQQ/RGhDqFIIZld5Kt4XinetpW92/ndEyHlqFsM', 'scholar', 'Imam et enseignant en jurisprudence', true),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 'membre@oulfa.test', 'Membre de démonstration', '$argon2id$v=19$m=19456,t=2,p=1$eXT1/elqcdhYiAnBYu+3BA$+P2ADjmdNqOGDrrUfXuPDDpVpXGmu/mknzM35PoFwOE', 'member', NULL, true),
	('3aa03a0d-9b09-4eb7-a655-44fd2c770104', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 'autre-membre@oulfa.test', 'Autre membre de démonstration', '$argon2id$v=19$m=19456,t=2,p=1$EBR+VXHJgJo45WbehoKl2g$IlpUMKaGTVzz66mMJYD/mWukr4bfjDe4DqqwAjsYVUI', 'member', NULL, true);

INSERT INTO public.sessions (id, token_hash, user_id, created_at, expires_at) VALUES
	('53236290-4e26-4726-91ab-e8213020d8ea', 'DjjgxXfVxlyRxmeXq4andXJKs2FWosINJG9QDaCgX8k', '18162efa-8967-4b14-872c-f063c6751abd', '2027-01-11 01:50:37.316+00', '2027-01-18 01:50:37.32+00'),
	('ed95b8f4-0c4c-47d2-a437-b6f3fb78c7f6', '4jzm3AcWwW8XjbWl1I6L4BeO0goqXHCpgMQlPrk5R_M', '863ce74d-2377-4fdb-9890-6ab8254f1f89', '2027-01-11 01:50:39.322+00', '2028-01-11 01:50:39.323+00');

INSERT INTO public.devices (id, token_hash, platform, push_token, user_id, session_id, last_seen_at) VALUES
	('7170751b-a91c-4da5-bdc3-2be05e0a326d', 'Iz7-YrwUj7VY40YdhQQI4i3dqI2Rw5HoYdfYPC9mmFg', 'android', '7170751b-a91c-4da5-bdc3-2be05e0a326d', '863ce74d-2377-4fdb-9890-6ab8254f1f89', 'ed95b8f4-0c4c-47d2-a437-b6f3fb78c7f6', '2027-01-11 01:50:51.187+00');

INSERT INTO public.divine_names (id, version, created_at, updated_at, number, text_ar, transliteration, meaning_fr, explanation, audio_id) VALUES
	('eff916eb-edde-8c6b-8edd-aa77116b162a', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 1, 'اللَّهُ', 'Allāh', 'Dieu', 'Le nom propre de Dieu, qui seul mérite l’adoration. Ce nom réunit le sens de tous les autres.', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca'),
	('8fbe940a-9868-8c6b-8162-c7b322e123dc', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 2, 'الرَّحْمَٰنُ', 'Ar-Raḥmān', 'Le Tout Miséricordieux', 'Sa miséricorde est immense et s’étend à toutes les créatures. Ce nom n’appartient qu’à Lui.', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca');

INSERT INTO public.glossary_terms (id, version, created_at, updated_at, term, term_ar, meaning_fr, alternate_spellings, definition) VALUES
	('0dd093e3-0a2a-8594-87bc-a2e9c65bccf0', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'Ahl al-bayt', 'أَهْل الْبَيْت', 'Famille du Prophète', '', 'Les proches du Prophète, que les musulmans aiment et honorent.'),
	('920211c1-5d14-83a6-819d-b6560f9c2ae9', 2, '2027-01-11 01:46:50.375+00', '2027-01-11 01:50:37.44+00', 'Adab', 'أَدَب', 'Bonnes manières', '', 'Définition revue par la rédaction.');

INSERT INTO public.guide_items (id, version, created_at, updated_at, "position", type, topic, status, title, body, verse_reference, text_ar, text_fr, source, media_id, steps) VALUES
	('a0cde9e3-f6c0-80df-8a25-11504a95c12b', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', -11, 'reminder', 'belief', 'published', 'Tout commence par l’intention', 'Un même geste peut être une habitude ou une adoration. Avant d’agir, prenez un instant pour vous demander pour qui vous le faites.', NULL, 'إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ، وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى', 'Les actes ne valent que par les intentions, et chacun n’aura que ce qu’il a eu l’intention de faire.', 'Rapporté par al-Bukhārī et Muslim', NULL, '[]'),
	('cd3d65d9-69e5-8dd2-8abc-d7aa33a3c5d4', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', -31, 'illustrated', 'purification', 'published', 'Les ablutions sèches', 'Le tayammum remplace les ablutions quand l’eau manque, ou quand son usage nuirait à la santé (Coran 5:6). Ce qui annule les ablutions l’annule aussi, et il prend fin dès que l’on peut de nouveau utiliser de l’eau.', NULL, NULL, NULL, NULL, NULL, '[{"title": "L’intention", "textAr": "بِسْمِ اللَّهِ", "textFr": "Au nom d’Allah.", "caption": "Si vous ne trouvez pas d’eau ou ne pouvez pas l’utiliser, cherchez de la terre propre et sèche. Formez l’intention de vous purifier pour la prière, et dites :", "imageId": "8e7861cb-87c0-4a96-bc02-18c0463a1daf", "verseReference": null, "transliteration": "Bismi llāh."}, {"title": "Toucher la terre", "textAr": null, "textFr": null, "caption": "Posez les deux paumes à plat sur la terre, d’une frappe légère.", "imageId": "b29e128f-74e4-46a6-9f13-e8a75dade1e8", "verseReference": null, "transliteration": null}, {"title": "Ôter le surplus", "textAr": null, "textFr": null, "caption": "Secouez les mains ou soufflez doucement dessus : il ne s’agit pas de se couvrir de poussière.", "imageId": "d0a12f08-d801-47b2-8a05-84d901c71849", "verseReference": null, "transliteration": null}, {"title": "Le visage", "textAr": null, "textFr": null, "caption": "Passez les deux paumes sur tout le visage, une fois.", "imageId": "e57df26d-7052-4bc6-9fc8-6b6b2b7ba7c6", "verseReference": null, "transliteration": null}, {"title": "La main droite", "textAr": null, "textFr": null, "caption": "Essuyez la main droite avec la paume gauche. Plusieurs écoles demandent de toucher de nouveau la terre et d’aller jusqu’au coude : cette façon de faire est valable pour toutes.", "imageId": "2dde1807-51cd-4cb8-8a96-548af5524ac4", "verseReference": null, "transliteration": null}, {"title": "La main gauche", "textAr": null, "textFr": null, "caption": "Essuyez de la même façon la main gauche avec la paume droite. Vous pouvez maintenant prier.", "imageId": "d4c55c2a-d14a-4759-b236-88eb55892246", "verseReference": null, "transliteration": null}]'),
	('d0a6548f-ce5b-4b0c-b033-e99a7bc4d048', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', -37, 'audio', 'character', 'published', 'La patience au quotidien', '### Dans l’adoration

Se lever pour prier et tenir ses bonnes habitudes demande de la constance. Mieux vaut un petit effort régulier.

### Face à la colère

Quand la colère monte, on se tait, on s’assoit et l’on cherche refuge auprès de Dieu.

### Dans l’épreuve

Patienter n’interdit ni les larmes ni de chercher de l’aide. C’est garder confiance en Dieu.

### Un exercice

Aujourd’hui, avant de répondre à une parole blessante, prenez le temps de trois respirations.', NULL, NULL, NULL, NULL, '50804ad9-8056-4920-a1e9-0d8e7e5a2170', '[]');

INSERT INTO public.occasions (id, version, created_at, updated_at, title, "group", icon, "position") VALUES
	('6ba39696-2e85-8be1-80d1-a12c8b0feb5e', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'Le matin', 'daily', 'weather-sunset-up', 1);

INSERT INTO public.invocations (id, version, created_at, updated_at, occasion_id, "position", title, verse_reference, text_ar, text_fr, transliteration, source, note, repeat_count, audio_id) VALUES
	('5a8103c9-04c0-8d92-8ac5-b8503ce06e86', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '6ba39696-2e85-8be1-80d1-a12c8b0feb5e', 5, 'La royauté appartient à Allah', NULL, 'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ', 'Nous voici au matin, et la royauté appartient à Allah. Louange à Allah. Nulle divinité hormis Allah, seul et sans associé. À Lui la royauté, à Lui la louange, et Il a pouvoir sur toute chose. Seigneur, je Te demande le bien de ce jour et le bien de ce qui le suit, et je me réfugie auprès de Toi contre le mal de ce jour et le mal de ce qui le suit. Seigneur, je me réfugie auprès de Toi contre la paresse et les maux de la vieillesse. Seigneur, je me réfugie auprès de Toi contre un châtiment dans le Feu et un châtiment dans la tombe.', 'Aṣbaḥnā wa aṣbaḥa l-mulku li-llāh, wa l-ḥamdu li-llāh, lā ilāha illā llāhu waḥdahu lā sharīka lah, lahu l-mulku wa lahu l-ḥamdu wa huwa ʿalā kulli shayʾin qadīr. Rabbi asʾaluka khayra mā fī hādhā l-yawmi wa khayra mā baʿdah, wa aʿūdhu bika min sharri mā fī hādhā l-yawmi wa sharri mā baʿdah. Rabbi aʿūdhu bika mina l-kasali wa sūʾi l-kibar. Rabbi aʿūdhu bika min ʿadhābin fī n-nāri wa ʿadhābin fī l-qabr.', 'Muslim', NULL, 1, '95e76e33-79a6-49de-a8d7-9b4fd783e9ca'),
	('0631e899-3c55-821f-8d97-ad245a0ddbc6', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '6ba39696-2e85-8be1-80d1-a12c8b0feb5e', 6, 'C’est par Toi que nous vivons', NULL, 'اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ', 'Ô Allah, c’est par Toi que nous atteignons le matin et par Toi que nous atteignons le soir, par Toi que nous vivons et par Toi que nous mourons, et c’est vers Toi que se fera la résurrection.', 'Allāhumma bika aṣbaḥnā, wa bika amsaynā, wa bika naḥyā, wa bika namūt, wa ilayka n-nushūr.', 'Abū Dāwūd', NULL, 1, '95e76e33-79a6-49de-a8d7-9b4fd783e9ca');

INSERT INTO public.lesson_series (id, version, created_at, updated_at, "position", title, description, teacher_role, teacher_title, tint, cover_word, cover_id, status) VALUES
	('133d5b65-0f7d-472b-8001-6c33c879bcb8', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 4, 'Les bases de la foi', 'Les six piliers de la foi, expliqués simplement pour celles et ceux qui commencent.', 'student', 'Licence en fondements de la religion', 'plum', 'العقيدة', NULL, 'published');

INSERT INTO public.lessons (id, version, created_at, updated_at, series_id, "position", title, notes, media_id, status, should_notify, notified_at) VALUES
	('0c028aa5-f573-4566-b8d4-8974ba492127', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', '133d5b65-0f7d-472b-8001-6c33c879bcb8', 1, 'Croire en Dieu', '### Un Dieu unique

La foi commence par l’unicité : Dieu est un, sans associé, et rien ne Lui ressemble.

### Le Créateur

Il a créé toute chose et pourvoit aux besoins de chaque être. Le ciel et la terre en portent les signes.

### Seul digne d’adoration

La prière, l’invocation et l’espérance ne s’adressent qu’à Lui, sans intermédiaire.

### Ses plus beaux noms

Il se fait connaître par Ses noms, comme le Miséricordieux ou le Sage. Les apprendre nourrit l’amour et la confiance.', 'db81c76b-d415-479d-931f-3cecfa09f9a7', 'published', false, NULL),
	('66f99e24-d5eb-4515-93b7-9851fe372d35', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', '133d5b65-0f7d-472b-8001-6c33c879bcb8', 2, 'Les anges, les livres et les prophètes', '### Les anges

Créés de lumière, les anges obéissent à Dieu en toute chose. Gabriel est chargé de la révélation.

### Les livres

Le musulman croit aux livres révélés, dont la Torah, les Psaumes et l’Évangile. Le Coran est le dernier.

### Les prophètes

Noé, Abraham, Moïse et Jésus ont tous appelé à adorer Dieu seul. Le musulman croit en chacun d’eux.

### Le dernier messager

Muhammad, paix et salut sur lui, est le dernier des prophètes. Son message s’adresse à toute l’humanité.', '430a9c86-5b1a-45ba-b8e2-c3af861883d1', 'published', false, NULL),
	('c1b3f51b-2ea9-4d46-ba29-b93c121f91a9', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', '133d5b65-0f7d-472b-8001-6c33c879bcb8', 3, 'Le Jour dernier et le destin', '### La résurrection

La mort n’est pas une fin. Dieu ressuscitera tous les êtres humains au Jour dernier.

### Le jugement

Chacun retrouvera ses actes, même les plus petits. Personne ne subira la moindre injustice.

### Le destin

Rien n’arrive en dehors de la science et de la volonté de Dieu. L’être humain reste responsable de ses choix.

### Agir et faire confiance

Le croyant fait de son mieux, puis s’en remet à Dieu. Il remercie dans l’aisance et patiente dans l’épreuve.', '6d467688-73c9-42ca-83e5-e2e5eaa53230', 'published', false, NULL);

INSERT INTO public.member_records (user_id, kind, key, value, changed_at, sequence_number) VALUES
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'bookmark', 'verse:112:1', '{"targetId": "112:1", "targetType": "verse"}', '2027-01-11 01:50:39.452+00', 1),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'bookmark', 'invocation:5a8103c9-04c0-8d92-8ac5-b8503ce06e86', '{"targetId": "5a8103c9-04c0-8d92-8ac5-b8503ce06e86", "targetType": "invocation"}', '2027-01-11 01:50:39.453+00', 2),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'bookmark', 'guide:d0a6548f-ce5b-4b0c-b033-e99a7bc4d048', '{"targetId": "d0a6548f-ce5b-4b0c-b033-e99a7bc4d048", "targetType": "guide"}', '2027-01-11 01:50:39.453+00', 3),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'bookmark', 'lesson:c1b3f51b-2ea9-4d46-ba29-b93c121f91a9', '{"targetId": "c1b3f51b-2ea9-4d46-ba29-b93c121f91a9", "targetType": "lesson"}', '2027-01-11 01:50:39.453+00', 4),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'attempt', 'f150d837-4b7d-4a52-9e45-9aaef1ee38e2', '{"score": 7, "theme": "8a018fe8-d2b9-8649-8d85-6dffb8de670b", "takenAt": "2027-01-11T01:50:39.465Z"}', '2027-01-11 01:50:39.465+00', 5),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'preference', 'pilgrimage', '{"isEnabled": false}', '2027-01-11 01:50:39.465+00', 6),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'progress', 'lesson:0c028aa5-f573-4566-b8d4-8974ba492127', '{"targetId": "0c028aa5-f573-4566-b8d4-8974ba492127", "isFinished": true, "targetType": "lesson", "durationSec": 33.990068, "positionSec": 0}', '2027-01-11 01:50:45.205+00', 7),
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 'progress', 'lesson:66f99e24-d5eb-4515-93b7-9851fe372d35', '{"targetId": "66f99e24-d5eb-4515-93b7-9851fe372d35", "isFinished": false, "targetType": "lesson", "durationSec": 36.764218, "positionSec": 12.717859}', '2027-01-11 01:50:48.319+00', 8);

INSERT INTO public.news_items (id, version, created_at, updated_at, category, title, body, image_id, status, published_at, should_notify, notified_at) VALUES
	('03b41c15-26c1-4117-b18a-aaa752013a4b', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 'alms', 'Collecte d’hiver : des colis pour les familles', 'Jusqu’à la fin du mois, nos bénévoles préparent **300 colis** pour les familles du quartier.

## Ce dont nous avons besoin

- Riz, pâtes, semoule et lentilles
- Huile, sucre et conserves
- Lait infantile et couches
- Couvertures propres, en bon état

## Où déposer vos dons

À l’accueil de la mosquée, tous les jours entre Dhuhr et Isha. Pour un don volumineux, écrivez à [collecte@oulfa.test](mailto:collecte@oulfa.test).

> Les denrées doivent être fermées et se conserver encore trois mois.', '053192ea-52f2-4cbf-a211-233e564fe865', 'published', '2027-01-10 23:46:52.38+00', false, NULL),
	('0d64b5e1-7ae2-47fa-8f6c-5ca20514b50f', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 'reminder', 'Se préparer au Ramadan, dès maintenant', 'Le mois de Ramadan se prépare avant son arrivée.

1. **Rattrapez** les jours de jeûne qui vous restent.
2. **Reprenez** une lecture régulière du Coran, même courte.
3. **Réconciliez-vous** avec ceux dont vous vous êtes éloigné.

> يَـٰٓأَيُّهَا ٱلَّذِينَ ءَامَنُوا۟ كُتِبَ عَلَيْكُمُ ٱلصِّيَامُ كَمَا كُتِبَ عَلَى ٱلَّذِينَ مِن قَبْلِكُمْ لَعَلَّكُمْ تَتَّقُونَ
>
> O les croyants ! On vous a prescrit aS-Siyâm comme on l’a prescrit à ceux d’avant vous, ainsi atteindrez-vous la piété.
>
> *Coran 2:183*', '8040ea07-7679-462f-84d7-937ad6dbec81', 'published', '2027-01-09 22:46:52.38+00', false, NULL),
	('eb2f67da-df61-4dd8-83d6-0bcfcfce07ba', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 'pilgrimage', 'Omra : les documents à réunir avant le départ', 'Commencez vos démarches au moins un mois avant le voyage.

- Un passeport valable **six mois**
- Un visa d’omra ou de tourisme
- Le permis Nusuk
- La vaccination ACYW, dix jours au moins avant le départ

Les règles peuvent changer : vérifiez-les auprès du consulat avant de réserver.', 'f8084203-cf1e-4509-8399-3f06a473330b', 'published', '2027-01-08 21:46:52.38+00', false, NULL);

INSERT INTO public.partners (id, version, created_at, updated_at, "position", kind, name, summary, description, services, email, phone, website_url, logo_id, is_published) VALUES
	('8f0d4b7b-5565-479b-9521-474dca4bf8ee', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 2, 'funeral', 'Pompes funèbres', 'Selon le Coran et la Sunna', 'Une équipe vous répond jour et nuit, et vous accompagne de la déclaration du décès jusqu’à l’inhumation, ici ou dans le pays d’origine.', '["Démarches en mairie et au consulat", "Toilette rituelle et linceul", "Prière funéraire et inhumation", "Rapatriement"]', 'contact@pompes-funebres.test', '01 99 00 20 20', NULL, NULL, true),
	('7ebbeb8a-b321-4a92-89bf-b0453ea47f95', 1, '2027-01-11 01:46:52.104+00', '2027-01-11 01:46:52.104+00', 5, 'translation', 'Traduction', 'Documents français et arabes', 'Envoyez votre document en PDF ou en photo, et choisissez le sens de la traduction. Vous recevez un devis avant tout engagement.', '["Actes de naissance et de mariage", "Diplômes et relevés de notes", "Courriers et dossiers médicaux"]', 'contact@traduction.test', '01 99 00 50 50', NULL, NULL, true);

INSERT INTO public.partner_requests (id, partner_id, user_id, device_id, contact_name, contact, message, translation_direction, attachment, link_token_hash, link_expires_at, status, created_at, mailed_at, closed_at) VALUES
	('ca6e8fd0-a6d8-470e-81fc-c6e7757b565b', '8f0d4b7b-5565-479b-9521-474dca4bf8ee', '863ce74d-2377-4fdb-9890-6ab8254f1f89', '7170751b-a91c-4da5-bdc3-2be05e0a326d', 'Amina Benali', '06 39 98 12 34', 'Un devis pour un contrat obsèques.', NULL, NULL, NULL, NULL, 'sent', '2027-01-11 01:50:51.623+00', '2027-01-11 01:50:51.844+00', NULL);

INSERT INTO public.procedure_steps (id, version, created_at, updated_at, country_code, "position", title, body, phone, other_phones) VALUES
	('147f3a67-2b02-8f33-8d89-79649c8338ae', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'BE', 1, 'Appeler les secours', 'Indiquez l’adresse et ce que vous constatez, puis suivez les consignes. Si vous le pouvez, demandez à un proche de rester avec vous.', '112', '[{"label": "Police", "number": "101", "isSmsOnly": false}]'),
	('24a262b5-4956-8635-8696-902b4e7fd0cb', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'BE', 2, 'Obtenir le certificat de décès', 'Un médecin constate le décès et établit le certificat. Il est demandé pour toutes les démarches suivantes.', NULL, '[{"label": "Médecin de garde", "number": "1733", "isSmsOnly": false}]'),
	('dbbab30a-009d-8b8a-89c9-3f5f4fbf8e25', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'BE', 3, 'Déclarer le décès', 'À la **commune du lieu du décès**, dès que possible. Les pompes funèbres s’en chargent le plus souvent.', NULL, '[]'),
	('7fb775e1-6ecc-8d14-8942-903f0c58d9fa', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'BE', 4, 'La toilette rituelle', 'Le corps est lavé un nombre impair de fois, avec douceur et pudeur, en principe par des personnes du même sexe. Il est ensuite enveloppé dans un linceul simple, de préférence blanc.

La mosquée ou les pompes funèbres vous indiqueront des personnes formées.', NULL, '[]'),
	('251bbd65-1462-81a5-84d2-bfc4cccea101', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'BE', 5, 'La prière funéraire', 'Elle s’accomplit debout, sans inclinaison ni prosternation, en quatre takbirs. On y invoque Allah en faveur du défunt.

Convenez de l’heure avec la mosquée, puis prévenez les proches.', NULL, '[]'),
	('15377120-701a-8361-8cd1-7d4795ed3c91', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'BE', 6, 'L’inhumation ou le rapatriement', 'Le permis d’inhumer est délivré au plus tôt **24 heures** après le décès. Demandez à la commune si l’inhumation en linceul y est possible. Dans la tombe, le défunt est tourné vers La Mecque.

### En cas de rapatriement

Il faut un laissez-passer mortuaire, délivré par le SPF Santé publique.', NULL, '[]');

INSERT INTO public.questions (id, version, created_at, updated_at, user_id, topic, status, is_public, text, published_text, scholar_id, draft, answer, published_answer, scholar_title, rejection_reason, answered_at) VALUES
	('b02072bc-dc46-4b26-b9cd-48c5587b5d5d', 1, '2027-01-08 23:46:52.627+00', '2027-01-11 01:46:52.104+00', '863ce74d-2377-4fdb-9890-6ab8254f1f89', 'prayer', 'answered', true, 'Je ne me suis pas réveillé pour la prière de l’aube. Comment la rattraper ?', 'Je ne me suis pas réveillé pour la prière de l’aube. Comment la rattraper ?', 'acfb37a0-6a21-4585-965f-3f23be5723f8', NULL, 'Priez-la **dès votre réveil**, même si le soleil est déjà levé. Celui qui dort ou qui oublie sans négligence ne commet pas de faute.

Pour vous aider :

- couchez-vous plus tôt ;
- placez le réveil loin du lit ;
- demandez à un proche de vous appeler.

> إِنَّنِىٓ أَنَا ٱللَّهُ لَآ إِلَـٰهَ إِلَّآ أَنَا۠ فَٱعْبُدْنِى وَأَقِمِ ٱلصَّلَوٰةَ لِذِكْرِىٓ
>
> Certes, c’est Moi Allah : point de divinité que Moi. Adore-Moi donc et accomplis la Salât pour te souvenir de Moi.
>
> *Coran 20:14*', 'Priez-la **dès votre réveil**, même si le soleil est déjà levé. Celui qui dort ou qui oublie sans négligence ne commet pas de faute.

Pour vous aider :

- couchez-vous plus tôt ;
- placez le réveil loin du lit ;
- demandez à un proche de vous appeler.

> إِنَّنِىٓ أَنَا ٱللَّهُ لَآ إِلَـٰهَ إِلَّآ أَنَا۠ فَٱعْبُدْنِى وَأَقِمِ ٱلصَّلَوٰةَ لِذِكْرِىٓ
>
> Certes, c’est Moi Allah : point de divinité que Moi. Adore-Moi donc et accomplis la Salât pour te souvenir de Moi.
>
> *Coran 20:14*', 'Imam et enseignant en jurisprudence', NULL, '2027-01-10 22:46:52.627+00'),
	('8c032e6f-732d-4c31-8d83-a5443852ce21', 1, '2027-01-11 01:50:39.505+00', '2027-01-11 01:50:39.505+00', '863ce74d-2377-4fdb-9890-6ab8254f1f89', 'fasting', 'pending', true, 'Comment rattraper les jours de jeûne manqués ?', 'Comment rattraper les jours de jeûne manqués ?', NULL, NULL, NULL, NULL, NULL, NULL, NULL);

INSERT INTO public.published_answers (id, topic, answered_at, question_lexemes, all_lexemes) VALUES
	('b02072bc-dc46-4b26-b9cd-48c5587b5d5d', 'prayer', '2027-01-10 22:46:52.627+00', '''aub'' ''aube'' ''comment'' ''de'' ''je'' ''la'' ''me'' ''ne'' ''pas'' ''pour'' ''prier'' ''priere'' ''rattrap'' ''rattraper'' ''reveil'' ''reveille'' ''suis''', '''14'' ''20'' ''accompl'' ''ador'' ''aid'' ''allah'' ''appel'' ''aub'' ''aube'' ''celui'' ''cert'' ''comment'' ''commet'' ''coran'' ''couch'' ''de'' ''dej'' ''demand'' ''divinit'' ''donc'' ''dort'' ''faut'' ''je'' ''la'' ''lev'' ''lit'' ''loin'' ''me'' ''mem'' ''ne'' ''negligent'' ''oubl'' ''pas'' ''plac'' ''plus'' ''point'' ''pour'' ''pri'' ''prier'' ''priere'' ''proch'' ''rattrap'' ''rattraper'' ''reveil'' ''reveille'' ''salat'' ''san'' ''si'' ''soleil'' ''souven'' ''suis'' ''tot'' ''الا'' ''اله'' ''انا'' ''اننى'' ''فٱعبدنى'' ''لا'' ''لذكرى'' ''واقم'' ''ٱلصلوة'' ''ٱلله''');

INSERT INTO public.quiz_themes (id, version, created_at, updated_at, "position", title, description, icon) VALUES
	('8a018fe8-d2b9-8649-8d85-6dffb8de670b', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 1, 'La prière', 'Horaires, gestes et purification', 'mosque');

INSERT INTO public.quiz_questions (id, version, created_at, updated_at, theme_id, prompt, options, correct_index, explanation) VALUES
	('81ed486a-dc1f-8c03-83bc-96eb346e05da', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Combien de prières sont obligatoires chaque jour ?', '{Cinq,Trois,Quatre,Sept}', 0, 'Ce sont le Fajr, le Dhuhr, l’Asr, le Maghrib et l’Isha.'),
	('140a639d-dd89-8251-858d-59b13e06a922', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Combien d’unités compte la prière du Maghrib ?', '{Deux,Quatre,Cinq,Trois}', 3, 'C’est la seule des cinq prières dont le nombre d’unités est impair.'),
	('8fb2b4c4-269b-8c3b-8c68-4746e9b2471b', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Combien d’unités compte la prière obligatoire du Fajr ?', '{Une,Trois,Deux,Quatre}', 2, 'Elle compte deux unités. Il est très recommandé de la faire précéder de deux unités surérogatoires.'),
	('53f9380c-2766-8b1f-82c6-b13664a64b00', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Hors voyage, combien d’unités compte la prière du Dhuhr ?', '{Deux,Trois,Quatre,Six}', 2, 'Le Dhuhr compte quatre unités, comme l’Asr et l’Isha.'),
	('af99f6a2-eef9-8878-868b-c3f8bb3b62ef', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Comment s’appelle l’inclinaison ?', '{Rukūʿ,Sujūd,Qiyām,Tashahhud}', 0, 'Dans le rukūʿ, on se penche, le dos droit et les mains sur les genoux.'),
	('f8c6a627-d654-80f4-83e3-f45ef6d4ac84', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Combien de prosternations compte une unité de prière ?', '{Deux,Une,Trois,Quatre}', 0, 'Chaque unité compte deux prosternations, séparées par une courte assise.'),
	('9398c6ea-b827-867d-8037-a118c427f764', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Comment s’appelle l’appel qui annonce l’heure de la prière ?', '{"La khuṭba",L’adhān,"La talbiya","Le qunūt"}', 1, 'L’adhān annonce l’heure ; l’iqāma annonce ensuite que la prière commence.'),
	('3dbad62e-1c9e-8e7c-8502-3fef4514bfd5', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Dans les ablutions, quelle partie essuie-t-on au lieu de la laver ?', '{"Le visage","Les mains","Les avant-bras","La tête"}', 3, 'On passe les mains mouillées sur la tête (Coran 5:6).'),
	('c808df08-54a9-8e32-82ce-659dab53d649', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Combien d’unités compte la prière du vendredi ?', '{Une,Trois,Deux,Quatre}', 2, 'Elle compte deux unités, précédées du sermon, et tient lieu de Dhuhr.'),
	('cad48a49-badf-8f22-8207-719bbf023a04', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', '8a018fe8-d2b9-8649-8d85-6dffb8de670b', 'Comment répare-t-on certains oublis dans la prière ?', '{"Par une aumône","Par deux prosternations","Par un jour de jeûne","Par un nouvel appel à la prière"}', 1, 'Ce sont les prosternations de l’oubli, sujūd as-sahw.');

INSERT INTO public.surahs (number, name_ar, name_fr, transliteration, revelation_type, verse_count, translator) VALUES
	(112, 'الإخلاص', 'La sincérité', 'Al-Ikhlas', 'meccan', 4, 'Muhammad Hamidullah');

INSERT INTO public.sync_counters (user_id, last_sequence_number) VALUES
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 8);

INSERT INTO public.travel_countries (id, version, created_at, updated_at, code, name, name_ar, summary, passports, notes, documents, links, revised_at) VALUES
	('4e497790-54bf-8777-8ae8-4a99ba850915', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'MA', 'Maroc', 'المغرب', 'Sans visa jusqu’à 90 jours', 'Passeport français ou belge, pour un court séjour', 'Aucun visa n’est demandé pour un séjour de 90 jours au plus.', '[{"note": "La carte d’identité n’est pas acceptée.", "title": "Passeport"}]', '[{"url": "https://www.diplomatie.gouv.fr/fr/conseils-aux-voyageurs/conseils-par-pays-destination/maroc/", "label": "Conseils aux voyageurs (France)"}, {"url": "https://diplomatie.belgium.be/fr/pays/maroc", "label": "Conseils aux voyageurs (Belgique)"}]', '2027-01-10 12:00:00+00');

INSERT INTO public.verses (surah, number, text_ar, text_fr, audio_id) VALUES
	(112, 4, 'وَلَمْ يَكُن لَّهُۥ كُفُوًا أَحَدٌۢ', 'Et nul n’est égal à Lui »', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca'),
	(112, 1, 'قُلْ هُوَ ٱللَّهُ أَحَدٌ', 'Dis : « Il est Allah, Unique', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca'),
	(112, 2, 'ٱللَّهُ ٱلصَّمَدُ', 'Allah, Le Seul à être imploré pour ce que nous désirons', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca'),
	(112, 3, 'لَمْ يَلِدْ وَلَمْ يُولَدْ', 'Il n’a jamais engendré, n’a pas été engendré non plus', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca');

INSERT INTO public.vocabulary_lists (id, version, created_at, updated_at, "position", title, title_ar) VALUES
	('b5df11b0-a29b-8603-854f-1b633ea0b48c', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 1, 'Salutations et politesse', 'تَحِيَّات');

INSERT INTO public.vocabulary_words (id, version, created_at, updated_at, list_id, "position", text_ar, transliteration, meaning_fr, audio_id) VALUES
	('2050d7b0-09ee-8dc2-887a-2e5024a30008', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'b5df11b0-a29b-8603-854f-1b633ea0b48c', 1, 'السَّلَامُ عَلَيْكُمْ', 'as-salāmu ʿalaykum', 'Que la paix soit sur vous', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca'),
	('e2dd696b-d2b0-8644-8be3-3d6fdb9fc3bd', 1, '2027-01-11 01:46:50.375+00', '2027-01-11 01:46:50.375+00', 'b5df11b0-a29b-8603-854f-1b633ea0b48c', 2, 'وَعَلَيْكُمُ السَّلَامُ', 'wa ʿalaykumu s-salām', 'Et que sur vous soit la paix', '95e76e33-79a6-49de-a8d7-9b4fd783e9ca');

INSERT INTO public.wills (user_id, revision, change_id, envelope, updated_at) VALUES
	('863ce74d-2377-4fdb-9890-6ab8254f1f89', 2, '0c988191-4bbc-422c-839d-1c9c2fd0a461', '{"keyId": "024d39644453f39c", "nonce": "qym9cPf/vFrj6OriW4GDI9D0m7YpvLl1", "ciphertext": "gVF6PWUi/cC/vGcjRwd2e2iuiU1SUf+E3TRvek6XPxjGb/zNr5vgwRCEfoD8nnasD3rrSq9JR6MUcQJ/GuqPd+W/HMXb+DHM7nRjESOqiDhw3P1WiomJNt7r9s1B9xVLlCAr0eEKJ6C4xAn7A92zWYZlHfQlAE3cS90adQpjAISQnEC4Dmu1Pb3wTsOK11RgjcXpGlpADVzgJ9Hu0qhs0ocWyUmZNXed65neAR5NYVQAtDfgnjdXg4Dn5a1m8gic+zTDa0jLCkOQswxKItOMbOcqQwOkNXWBQTGXQ9jljRcLJYvgCQmSiB6cU77V3Tc3VCLiHu1DBA1togzocrMigDSTqjpggCGJGVmM5R6b7S2vN0g/67kyLTwQoj+3GSbdCtUhJoVc0YxSLMldNlZZZXPeW5WKDTsScLnGCDFtiQ+RBxmejl3QbC83nt2FI/AAyAq+/gmHMGTrJw8aLWVT0DQoN/8oApzxijKF+b71w5LSL5BoXEOnNPNuTgLqgIhNcR9WFgOL1zIOr3xdGHjhR+T3tM6vfToJfiglKsgeSkNOwmTmg+7wuZmW3oATSD4="}', '2027-01-11 01:50:49.69+00');

SELECT pg_catalog.setval('public.push_messages_id_seq', 1, false);
