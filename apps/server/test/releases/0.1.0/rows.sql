insert into "companies" ("key","id","settings","createdAt","deletedAt") values
(1,'def30e47-c924-4277-9302-5b331cbf0db6','{"name":"Café d’Or","timeZone":"Europe/London","workingDays":[1,2,3,4,5],"dayStart":"08:30","dayEnd":"18:00","holidays":["2026-12-25"],"graceMinutes":30,"offlineMinutes":15,"visitRadiusM":150,"minVisitMinutes":3}',1780484400000,null);
insert into "members" ("key","id","companyKey","role","name","email","passwordHash","theme","alerts","createdAt") values
(1,'cf2b6b7d-ba56-4961-b786-821978854ca2',1,'owner','Owner','902821e1-22cf-4247-a632-30b6483a654f@example.com','$argon2id$v=19$m=19456,t=2,p=1$ndrYkAVTSwb9yYTLSiyzKA$LzIRovAjbqoDbkIgR2Re6tpn7o60CkT5lr0fTHujM5M','system','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"00:00","quietEnd":"00:00"}',1780484400000),
(2,'96cec3f3-248c-4dbe-b6be-341f46d387ac',1,'manager','Manager','767a3227-54f1-4e8f-94e4-dd138255b550@example.com','$argon2id$v=19$m=19456,t=2,p=1$PATDuSvLF2Rh86cyrKaBZw$OFgFFeU1XT9WlGZh0LmTdTKvuF1XL81MVE15qZUiYsQ','dark','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"22:00","quietEnd":"06:00"}',1780484400000);
insert into "employees" ("key","id","companyKey","name","sortName","phone","code","codeKey","active","paired","createdAt") values
(1,'29f6bc3e-1b01-4dbf-ba4a-671df4c9ec38',1,'Zoë O''Neil 🚗','zoe o''neil 🚗','+442079460001','E1','e1',1,1,1780484400000),
(2,'f64b73f8-0a02-48f5-b4af-f380ca2be7a4',1,'Employee 2','employee 2','+442079460002','E2','e2',1,1,1780484400000),
(3,'f4136a57-1aeb-42f8-99e3-28168730e127',1,'Employee 3','employee 3','+442079460003','E3','e3',0,0,1780484400000),
(4,'2791af05-3ffa-4a19-ae62-de65ffc64dcc',1,'Employee 4','employee 4','+442079460004','E4','e4',1,1,1780484400000),
(5,'c2820c6c-ae59-45a0-8083-deb56b939c28',1,'Employee 5','employee 5','+442079460005','E5','e5',1,1,1780484400000);
insert into "tokens" ("hash","companyKey","purpose","memberKey","employeeKey","expiresAt","pushToken") values
('3sKFR5K89VUpJSG7-75oRCQkfx5TPbDLWFmTCL6a0VY',1,'device',null,4,null,null),
('Bx4EMEizwmw8An_g0ZG58vqMTGBWKViTloHDX1YgnsM',1,'device',null,2,null,null),
('CBF8Dqbp7ia6tA2OM-XA2E9W0xgdE5Kd_qvSb3KZSgE',1,'device',null,1,null,null),
('Hd9lffBnQCqu1iFRCAIjc1cVDH4Z6Bqvotz3mpP3Dxs',1,'reset',1,null,1780570800000,null),
('JnpwHz6o76cO6UBMmD5bToxiwYZA3m27z1lKxWFwguQ',1,'pairing',null,1,1780570800000,null),
('Lu5PfpssstwXiRobMw4tzwTtUMpDl1o9uGjmE6B-UQM',1,'session',2,null,1783076400000,'local'),
('SdpafSZYM1cJPQTZ03VrSerBoXuSC560AmREVV4GGGA',1,'invite',1,null,1781089200000,null),
('_4iOscavZ248M8sv0b-apf8J01VvuZHFu-PG1tk-c-4',1,'device',null,5,null,null),
('pmWXMeKt3oCp0zhObidQVf31Vk5UEdTWDVAsPrzjHWE',1,'session',1,null,1783076400000,null);
insert into "attempts" ("hash","count","resetsAt") values
('-kE_VF8lfPB59ihYNpTIjKRA90fbCUvO_6g00wSxd4k',0,1780485300000),
('W457AGxeD4qvhpXoVM0ik8WQqITU4YnMIYDSNDR6CHo',2,1780488000000),
('Wru1DInFuP4rEyQA4SKDUgJnVZwozXvJgLpaDBjsdts',0,1780485300000),
('dmlSHYM0PHeuEAOtCX0KXIu1seiT4iYzwi3RKmjCKPM',1,1780488000000);
insert into "workDays" ("key","id","companyKey","employeeKey","date","timeZone","latest","firstStartAt","record","minutes","activeMinutes","visitsUntil","createdAt","changedAt") values
(1,'29f6bc3e-1b01-4dbf-ba4a-671df4c9ec38_2026-06-01',1,1,'2026-06-01','Europe/London',0,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780315200000},{"from":1780318800000,"to":1780319340000},{"from":1780336800000,"to":null}],"lateAfter":1780300800000,"notEndedAfter":1780340400000,"correctedStart":1780302600000,"correctedEnd":{"at":1780340400000,"through":1780336800000,"earlier":{"at":1780333200000,"through":1780318800000}},"cutShortAt":1780483500000,"nextStartAt":1780483500000}',630,510,1780318920000,1780484400000,1780484400000),
(2,'f4136a57-1aeb-42f8-99e3-28168730e127_2026-06-01',1,3,'2026-06-01','Europe/London',1,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780305300000}],"lateAfter":1780300800000,"notEndedAfter":1780340400000}',15,15,null,1780484400000,1780484400000),
(3,'f64b73f8-0a02-48f5-b4af-f380ca2be7a4_2026-06-02',1,2,'2026-06-02','Europe/London',0,1780390800000,'{"stretches":[{"from":1780390800000,"to":null}],"lateAfter":1780387200000,"notEndedAfter":1780426800000,"cutShortAt":1780477200000}',null,null,null,1780484400000,1780484400000),
(4,'f64b73f8-0a02-48f5-b4af-f380ca2be7a4_2026-06-03',1,2,'2026-06-03','Europe/London',1,1780477200000,'{"stretches":[{"from":1780477200000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(5,'29f6bc3e-1b01-4dbf-ba4a-671df4c9ec38_2026-06-03',1,1,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(6,'2791af05-3ffa-4a19-ae62-de65ffc64dcc_2026-06-03',1,4,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(7,'c2820c6c-ae59-45a0-8083-deb56b939c28_2026-06-03',1,5,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000);
insert into "dayProgress" ("workDayKey","companyKey","pingCount","lastPingAt","distanceM","cappedM","cappedAt","seenAt","lat","lng","speedMps","movedAt","batteryPct","mocked","updatedAt","checkpoint") values
(1,1,25,1780319340000,4204,4204,1780319340000,1780319340000,10.0188857,20,0,1780319160000,80,1,1780484400000,null),
(2,1,16,1780305300000,2104,2104,1780305300000,1780305300000,10.0189577,20,0,null,80,0,1780484400000,null),
(3,1,16,1780391700000,2104,2104,1780391700000,1780391700000,10.0189577,20,0,null,80,0,1780484400000,'{"runFrom":1780390800000,"earlierM":0,"fold":{"filter":{"last":{"t":1780391700000,"lat":10.0189577,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[]},"track":{"tip":{"lat":10.0189177,"lng":20,"m":2103.552263783699},"here":{"lat":10.0189177,"lng":20,"from":1780391220000,"to":1780391700000,"count":9,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-720,0],[120000,0,0],[180000,-720,0],[240000,0,0],[300000,-720,0]]}}'),
(4,1,16,1780478100000,2104,2104,1780478100000,1780478100000,10.0189577,20,0,null,80,0,1780484400000,'{"runFrom":1780477200000,"earlierM":0,"fold":{"filter":{"last":{"t":1780478100000,"lat":10.0189577,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[]},"track":{"tip":{"lat":10.0189177,"lng":20,"m":2103.552263783699},"here":{"lat":10.0189177,"lng":20,"from":1780477620000,"to":1780478100000,"count":9,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-720,0],[120000,0,0],[180000,-720,0],[240000,0,0],[300000,-720,0]]}}'),
(5,1,9,1780483950000,2100,2100,1780483950000,1780483950000,10.0188857,20,5,1780483860000,80,0,1780484400000,'{"runFrom":1780483500000,"earlierM":0,"fold":{"filter":{"last":{"t":1780483920000,"lat":10.0188857,"lng":20,"accuracyM":10,"speedMps":5},"pace":5,"held":[{"t":1780483950000,"lat":10.0188857,"lng":20.0821875,"accuracyM":10,"speedMps":0}]},"track":{"tip":{"lat":10.0188857,"lng":20,"m":2099.994026131168},"here":{"lat":10.0188857,"lng":20,"from":1780483920000,"to":1780483920000,"count":1,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-26979,0]]}}'),
(6,1,1,1780484100000,0,0,1780484100000,1780484100000,10,20,0,null,null,0,1780484400000,'{"runFrom":1780483500000,"earlierM":0,"fold":{"filter":{"last":{"t":1780484100000,"lat":10,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[],"opening":{"t":1780484100000,"lat":10,"lng":20,"count":1}},"track":{"tip":{"lat":10,"lng":20,"m":0},"here":{"lat":10,"lng":20,"from":1780484100000,"to":1780484100000,"count":1,"entry":null},"left":null},"trail":[]}}'),
(7,1,9,1780483980000,96,96,1780483980000,1780483980000,10.0197851,20,2,1780483920000,null,0,1780484400000,'{"runFrom":1780483500000,"earlierM":0,"fold":{"filter":{"last":{"t":1780483980000,"lat":10.0197851,"lng":20,"accuracyM":10,"speedMps":2},"pace":2,"held":[]},"track":{"tip":{"lat":10.0197851,"lng":20,"m":96.00569966491976},"here":{"lat":10.0197851,"lng":20,"from":1780483980000,"to":1780483980000,"count":1,"entry":{"lat":10.0189217,"lng":20,"m":0}},"left":{"lat":10.0189217,"lng":20,"from":1780483500000,"to":1780483920000,"count":8,"entry":null,"surely":true}},"trail":[[60000,-8274,0],[120000,-8994,0]]}}');
insert into "pings" ("workDayKey","t","companyKey","lat","lng","accuracy","speed","mocked","delayMs","dayDistanceM") values
(1,1780304400000,1,100000000,200000000,100,500,0,null,null),
(1,1780304460000,1,100026980,200000000,100,500,0,null,null),
(1,1780304520000,1,100053959,200000000,100,500,0,null,null),
(1,1780304580000,1,100080939,200000000,100,500,0,null,null),
(1,1780304640000,1,100107919,200000000,100,500,0,null,null),
(1,1780304700000,1,100134898,200000000,100,500,0,null,null),
(1,1780304760000,1,100161878,200000000,100,500,0,null,null),
(1,1780304820000,1,100188857,200000000,100,500,0,null,null),
(1,1780304880000,1,100188857,200000000,100,0,0,null,null),
(1,1780304940000,1,100189577,200000000,100,0,0,null,null),
(1,1780305000000,1,100188857,200000000,100,0,0,null,null),
(1,1780305060000,1,100189577,200000000,100,0,0,null,null),
(1,1780305120000,1,100188857,200000000,100,0,0,null,null),
(1,1780305180000,1,100189577,200000000,100,0,0,null,null),
(1,1780305240000,1,100188857,200000000,100,0,0,null,null),
(1,1780305300000,1,100189577,200000000,100,0,0,179100000,2104),
(1,1780318800000,1,100000000,200000000,100,500,0,null,null),
(1,1780318860000,1,100026980,200000000,100,500,0,null,null),
(1,1780318920000,1,100053959,200000000,100,500,0,null,null),
(1,1780318980000,1,100080939,200000000,100,500,0,null,null),
(1,1780319040000,1,100107919,200000000,100,500,0,null,null),
(1,1780319100000,1,100134898,200000000,100,500,0,null,null),
(1,1780319160000,1,100161878,200000000,100,500,0,null,null),
(1,1780319220000,1,100188857,200000000,100,500,0,null,null),
(1,1780319340000,1,100188857,200000000,null,0,1,165060000,4204),
(2,1780304400000,1,100000000,200000000,100,500,0,null,null),
(2,1780304460000,1,100026980,200000000,100,500,0,null,null),
(2,1780304520000,1,100053959,200000000,100,500,0,null,null),
(2,1780304580000,1,100080939,200000000,100,500,0,null,null),
(2,1780304640000,1,100107919,200000000,100,500,0,null,null),
(2,1780304700000,1,100134898,200000000,100,500,0,null,null),
(2,1780304760000,1,100161878,200000000,100,500,0,null,null),
(2,1780304820000,1,100188857,200000000,100,500,0,null,null),
(2,1780304880000,1,100188857,200000000,100,0,0,null,null),
(2,1780304940000,1,100189577,200000000,100,0,0,null,null),
(2,1780305000000,1,100188857,200000000,100,0,0,null,null),
(2,1780305060000,1,100189577,200000000,100,0,0,null,null),
(2,1780305120000,1,100188857,200000000,100,0,0,null,null),
(2,1780305180000,1,100189577,200000000,100,0,0,null,null),
(2,1780305240000,1,100188857,200000000,100,0,0,null,null),
(2,1780305300000,1,100189577,200000000,100,0,0,179100000,2104),
(3,1780390800000,1,100000000,200000000,100,500,0,null,null),
(3,1780390860000,1,100026980,200000000,100,500,0,null,null),
(3,1780390920000,1,100053959,200000000,100,500,0,null,null),
(3,1780390980000,1,100080939,200000000,100,500,0,null,null),
(3,1780391040000,1,100107919,200000000,100,500,0,null,null),
(3,1780391100000,1,100134898,200000000,100,500,0,null,null),
(3,1780391160000,1,100161878,200000000,100,500,0,null,null),
(3,1780391220000,1,100188857,200000000,100,500,0,null,null),
(3,1780391280000,1,100188857,200000000,100,0,0,null,null),
(3,1780391340000,1,100189577,200000000,100,0,0,null,null),
(3,1780391400000,1,100188857,200000000,100,0,0,null,null),
(3,1780391460000,1,100189577,200000000,100,0,0,null,null),
(3,1780391520000,1,100188857,200000000,100,0,0,null,null),
(3,1780391580000,1,100189577,200000000,100,0,0,null,null),
(3,1780391640000,1,100188857,200000000,100,0,0,null,null),
(3,1780391700000,1,100189577,200000000,100,0,0,92700000,2104),
(4,1780477200000,1,100000000,200000000,100,500,0,null,null),
(4,1780477260000,1,100026980,200000000,100,500,0,null,null),
(4,1780477320000,1,100053959,200000000,100,500,0,null,null),
(4,1780477380000,1,100080939,200000000,100,500,0,null,null),
(4,1780477440000,1,100107919,200000000,100,500,0,null,null),
(4,1780477500000,1,100134898,200000000,100,500,0,null,null),
(4,1780477560000,1,100161878,200000000,100,500,0,null,null),
(4,1780477620000,1,100188857,200000000,100,500,0,null,null),
(4,1780477680000,1,100188857,200000000,100,0,0,null,null),
(4,1780477740000,1,100189577,200000000,100,0,0,null,null),
(4,1780477800000,1,100188857,200000000,100,0,0,null,null),
(4,1780477860000,1,100189577,200000000,100,0,0,null,null),
(4,1780477920000,1,100188857,200000000,100,0,0,null,null),
(4,1780477980000,1,100189577,200000000,100,0,0,null,null),
(4,1780478040000,1,100188857,200000000,100,0,0,null,null),
(4,1780478100000,1,100189577,200000000,100,0,0,6300000,2104),
(5,1780483500000,1,100000000,200000000,100,500,0,null,null),
(5,1780483560000,1,100026980,200000000,100,500,0,null,null),
(5,1780483620000,1,100053959,200000000,100,500,0,null,null),
(5,1780483680000,1,100080939,200000000,100,500,0,null,null),
(5,1780483740000,1,100107919,200000000,100,500,0,null,null),
(5,1780483800000,1,100134898,200000000,100,500,0,null,null),
(5,1780483860000,1,100161878,200000000,100,500,0,null,null),
(5,1780483920000,1,100188857,200000000,100,500,0,null,null),
(5,1780483950000,1,100188857,200821875,100,0,0,450000,2100),
(6,1780484100000,1,100000000,200000000,100,0,0,300000,0),
(7,1780483500000,1,100188857,200000000,100,0,0,null,null),
(7,1780483560000,1,100189577,200000000,100,0,0,null,null),
(7,1780483620000,1,100188857,200000000,100,0,0,null,null),
(7,1780483680000,1,100189577,200000000,100,0,0,null,null),
(7,1780483740000,1,100188857,200000000,100,0,0,null,null),
(7,1780483800000,1,100189577,200000000,100,0,0,null,null),
(7,1780483860000,1,100188857,200000000,100,0,0,null,null),
(7,1780483920000,1,100189577,200000000,100,0,0,null,null),
(7,1780483980000,1,100197851,200000000,100,200,0,420000,96);
insert into "corrections" ("key","id","companyKey","workDayKey","authorKey","originalStartAt","originalEndAt","startAt","endAt","reason","createdAt") values
(1,'4f8d69ac-73a5-46af-80c3-d5a9905323ab',1,1,2,1780304400000,1780319340000,1780302600000,1780333200000,'Flat battery',1780484400000),
(2,'d9bd36c2-8729-43ce-a0a8-a6a3dd397fc0',1,1,2,1780302600000,null,null,1780340400000,'Call-out',1780484400000);
insert into "customers" ("key","id","companyKey","name","sortName","searchText","phone","address","lat","lng","placeId","tag","assigneeKey","followUpDate","lastVisitAt") values
(1,'4a91c046-775e-49d9-96d4-846228ac50b0',1,'Shop','shop','shop 1 high st; leeds
+441134960000','+441134960000','1 High St; Leeds',10.018885741265345,20,'p1','lead',1,'2026-06-01',1780477680000),
(3,'a96b1453-fb9d-4be1-bbe1-a63165bb1058',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'active',null,null,null),
(4,'3bffc552-55ba-4419-950d-c0e6566cad1e',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'lost',null,null,null);
insert into "visits" ("key","id","companyKey","customerKey","employeeKey","workDayKey","date","arriveAt","reportedLeaveAt","leaveAt","pinLat","pinLng","visitRadiusM","minVisitMinutes","minDistanceM","minutesInRadius","verdict") values
(1,'51fe59a9-26ee-4ce5-9fe9-0aea65a06aa3',1,1,1,1,'2026-06-01',1780304880000,1780305300000,1780305300000,10.018885741265345,20,150,3,0,null,'verified'),
(2,'6221ad09-28b8-4f7b-81cb-d988a25bc1c5',1,null,1,1,'2026-06-01',1780318860000,1780318920000,1780318920000,null,null,150,3,null,null,'location_unknown'),
(3,'cb1a6c2b-a84a-4bde-a134-997f464688c6',1,1,2,4,'2026-06-03',1780477680000,null,null,10.018885741265345,20,150,3,0,null,'ongoing');
insert into "notes" ("key","id","companyKey","customerKey","employeeKey","visitKey","text","flaggedAt","status","reply","repliedByKey","reviewedAt","createdAt") values
(1,'c8f62570-a250-4d7c-92ea-a50e05f722b0',1,1,1,1,'Wants
a "discount"',1780484400000,'reviewed','Agreed',2,1780484400000,1780484400000),
(2,'c4dd09b2-b698-40ea-8de0-280380b2486b',1,1,1,1,'Wants
a "discount"',1780484400000,'open',null,null,null,1780484400000);
insert into "imports" ("companyKey","kind","importId","result","createdAt") values
(1,'customers','first','{"valid":2,"invalid":1,"imported":2,"skipped":[{"row":4,"reason":"Name is missing."}],"warnings":[{"row":3,"reason":"Duplicate: the same name and phone as row 2."}],"columns":["name","tag"],"mapping":{"name":"name","phone":null,"address":null,"tag":"tag","assignee_code":null,"follow_up":null,"lat":null,"lng":null},"unmapped":[]}',1780484400000);
insert into "alerts" ("companyKey","memberKey","subject","collectionId","createdAt") values
(1,2,'follow_up:2026-06-03',null,1780484400000),
(1,2,'note:c4dd09b2-b698-40ea-8de0-280380b2486b',null,1780484400000),
(1,2,'offline:f64b73f8-0a02-48f5-b4af-f380ca2be7a4:2026-06-03',null,1780484400000);
