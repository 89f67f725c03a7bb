/**
 * Real species. The names, backbone keys and Red List categories are model-written and can contain
 * errors. `months` is the season, `abundance` a relative weight, and `;` separates several names.
 * Some names are missing on purpose.
 */
export const SPECIES_TABLE = `
speciesKey|canonicalName|authorship|class|order|family|redList|months|abundance|habitat|eng|spa|fra|deu|por|nld
2490719|Turdus merula|Linnaeus, 1758|Aves|Passeriformes|Turdidae|LC|1-12|40|garden|Common Blackbird;Eurasian Blackbird|Mirlo común|Merle noir|Amsel;Schwarzdrossel|Melro-preto|Merel
2492462|Erithacus rubecula|(Linnaeus, 1758)|Aves|Passeriformes|Muscicapidae|LC|9-5|52|garden|European Robin;Robin Redbreast|Petirrojo europeo|Rougegorge familier|Rotkehlchen|Pisco-de-peito-ruivo|Roodborst
9705453|Parus major|Linnaeus, 1758|Aves|Passeriformes|Paridae|LC|1-12|34|garden|Great Tit|Carbonero común|Mésange charbonnière|Kohlmeise|Chapim-real|Koolmees
2487879|Cyanistes caeruleus|(Linnaeus, 1758)|Aves|Passeriformes|Paridae|LC|1-12|22|woodland|Eurasian Blue Tit|Herrerillo común|Mésange bleue|Blaumeise|Chapim-azul|Pimpelmees
5231190|Passer domesticus|(Linnaeus, 1758)|Aves|Passeriformes|Passeridae|LC|1-12|24|garden|House Sparrow|Gorrión común|Moineau domestique|Haussperling;Spatz|Pardal-comum|Huismus
2494686|Carduelis carduelis|(Linnaeus, 1758)|Aves|Passeriformes|Fringillidae|LC|1-12|20|meadow|European Goldfinch|Jilguero europeo|Chardonneret élégant|Stieglitz;Distelfink|Pintassilgo|Putter
2494422|Fringilla coelebs|Linnaeus, 1758|Aves|Passeriformes|Fringillidae|LC|1-12|16|woodland|Common Chaffinch|Pinzón vulgar|Pinson des arbres|Buchfink|Tentilhão-comum|Vink
9515886|Hirundo rustica|Linnaeus, 1758|Aves|Passeriformes|Hirundinidae|LC|4-9|14|meadow|Barn Swallow|Golondrina común|Hirondelle rustique|Rauchschwalbe|Andorinha-das-chaminés|Boerenzwaluw
2484916|Sylvia atricapilla|(Linnaeus, 1758)|Aves|Passeriformes|Sylviidae|LC|3-10|11|woodland|Eurasian Blackcap|Curruca capirotada|Fauvette à tête noire|Mönchsgrasmücke|Toutinegra-de-barrete|Zwartkop
2475532|Alcedo atthis|(Linnaeus, 1758)|Aves|Coraciiformes|Alcedinidae|LC|1-12|16|river|Common Kingfisher|Martín pescador común|Martin-pêcheur d'Europe|Eisvogel|Guarda-rios|IJsvogel
2475443|Merops apiaster|Linnaeus, 1758|Aves|Coraciiformes|Meropidae|LC|5-9|6|meadow|European Bee-eater|Abejaruco europeo|Guêpier d'Europe|Bienenfresser|Abelharuco|Bijeneter
9761484|Anas platyrhynchos|Linnaeus, 1758|Aves|Anseriformes|Anatidae|LC|1-12|30|river|Mallard|Ánade azulón|Canard colvert|Stockente|Pato-real|Wilde eend
2498343|Cygnus olor|(Gmelin, 1789)|Aves|Anseriformes|Anatidae|LC|10-3|5|river|Mute Swan|Cisne vulgar|Cygne tuberculé|Höckerschwan|Cisne-mudo|Knobbelzwaan
2495708|Streptopelia turtur|(Linnaeus, 1758)|Aves|Columbiformes|Columbidae|VU|4-9|6|meadow|European Turtle Dove|Tórtola europea|Tourterelle des bois|Turteltaube|Rola-brava|Zomertortel
5232243|Otus scops|(Linnaeus, 1758)|Aves|Strigiformes|Strigidae|LC|4-9|5|woodland|Eurasian Scops Owl|Autillo europeo|Petit-duc scops|Zwergohreule|Mocho-d'orelhas|Dwergooruil
5219616|Erinaceus europaeus|Linnaeus, 1758|Mammalia|Erinaceomorpha|Erinaceidae|NT|4-10|12|garden|European Hedgehog|Erizo europeo|Hérisson d'Europe|Braunbrustigel|Ouriço-cacheiro|Egel
8211070|Sciurus vulgaris|Linnaeus, 1758|Mammalia|Rodentia|Sciuridae|LC|1-12|11|woodland|Red Squirrel|Ardilla roja|Écureuil roux|Eichhörnchen|Esquilo-vermelho|Eekhoorn
5219243|Vulpes vulpes|(Linnaeus, 1758)|Mammalia|Carnivora|Canidae|LC|1-12|6|meadow|Red Fox|Zorro rojo|Renard roux|Rotfuchs|Raposa|Vos
2433875|Meles meles|(Linnaeus, 1758)|Mammalia|Carnivora|Mustelidae|LC|3-11|3|woodland|European Badger|Tejón europeo|Blaireau européen|Dachs|Texugo|Das
5220126|Capreolus capreolus|(Linnaeus, 1758)|Mammalia|Artiodactyla|Cervidae|LC|1-12|6|woodland|Roe Deer|Corzo|Chevreuil|Reh|Corço|Ree
2436940|Oryctolagus cuniculus|(Linnaeus, 1758)|Mammalia|Lagomorpha|Leporidae|EN|1-12|4|meadow|European Rabbit|Conejo europeo|Lapin de garenne|Wildkaninchen|Coelho-bravo|Konijn
5218465|Pipistrellus pipistrellus|(Schreber, 1774)|Mammalia|Chiroptera|Vespertilionidae|LC|4-10|5|river|Common Pipistrelle|Murciélago enano|Pipistrelle commune|Zwergfledermaus|Morcego-anão|Gewone dwergvleermuis
2441454|Testudo hermanni|Gmelin, 1789|Testudines||Testudinidae|VU|4-9|7|meadow|Hermann's Tortoise|Tortuga mediterránea|Tortue d'Hermann|Griechische Landschildkröte|Tartaruga-de-hermann|Griekse landschildpad
2469188|Podarcis muralis|(Laurenti, 1768)|Squamata||Lacertidae|LC|3-10|21|garden|Common Wall Lizard|Lagartija roquera|Lézard des murailles|Mauereidechse|Lagartixa-dos-muros|Muurhagedis
2455523|Hierophis viridiflavus|(Lacépède, 1789)|Squamata||Colubridae|LC|4-9|4|meadow|Green Whip Snake|Culebra verdiamarilla|Couleuvre verte et jaune|Gelbgrüne Zornnatter||Geelgroene toornslang
2427582|Hyla intermedia|Boulenger, 1882|Amphibia|Anura|Hylidae|LC|3-7|7|river|Italian Tree Frog||Rainette italienne|Italienischer Laubfrosch||Italiaanse boomkikker
5217160|Bufo bufo|(Linnaeus, 1758)|Amphibia|Anura|Bufonidae|LC|2-6|6|river|Common Toad|Sapo común|Crapaud commun|Erdkröte|Sapo-comum|Gewone pad
1898286|Vanessa atalanta|(Linnaeus, 1758)|Insecta|Lepidoptera|Nymphalidae|LC|3-11|30|garden|Red Admiral|Almirante rojo|Vulcain|Admiral|Almirante-vermelho|Atalanta
8225376|Papilio machaon|Linnaeus, 1758|Insecta|Lepidoptera|Papilionidae|LC|4-9|12|meadow|Old World Swallowtail|Macaón|Machaon|Schwalbenschwanz|Borboleta-cauda-de-andorinha|Koninginnenpage
5140214|Polyommatus icarus|(Rottemburg, 1775)|Insecta|Lepidoptera|Lycaenidae|LC|5-9|14|meadow|Common Blue|Ícaro|Azuré commun|Hauhechel-Bläuling|Azul-comum|Icarusblauwtje
1920496|Pieris rapae|(Linnaeus, 1758)|Insecta|Lepidoptera|Pieridae|NE|3-10|11|garden|Small White|Blanquita de la col|Piéride de la rave|Kleiner Kohlweißling|Borboleta-pequena-da-couve|Klein koolwitje
1341976|Apis mellifera|Linnaeus, 1758|Insecta|Hymenoptera|Apidae|NE|3-10|24|meadow|Western Honey Bee|Abeja europea|Abeille domestique|Westliche Honigbiene|Abelha-europeia|Honingbij
4990191|Coccinella septempunctata|Linnaeus, 1758|Insecta|Coleoptera|Coccinellidae|NE|3-9|22|meadow|Seven-spot Ladybird|Mariquita de siete puntos|Coccinelle à sept points|Siebenpunkt-Marienkäfer|Joaninha-de-sete-pintas|Zevenstippelig lieveheersbeestje
1079616|Cetonia aurata|(Linnaeus, 1758)|Insecta|Coleoptera|Scarabaeidae|NE|5-8|8|garden|Rose Chafer|Cetonia dorada|Cétoine dorée|Goldglänzender Rosenkäfer||Gouden tor
1716462|Gryllus campestris|Linnaeus, 1758|Insecta|Orthoptera|Gryllidae|LC|4-7|5|meadow|European Field Cricket|Grillo campestre|Grillon champêtre|Feldgrille|Grilo-do-campo|Veldkrekel
1320749|Crematogaster scutellaris|(Olivier, 1792)|Insecta|Hymenoptera|Formicidae|NE|3-10|4|woodland||||||
2159998|Araneus diadematus|Clerck, 1757|Arachnida|Araneae|Araneidae|NE|8-11|8|garden|European Garden Spider|Araña de jardín europea|Épeire diadème|Gartenkreuzspinne|Aranha-de-cruz|Kruisspin
2123938|Euscorpius italicus|(Herbst, 1800)|Arachnida|Scorpiones|Euscorpiidae|NE|5-10|3|garden|Italian Scorpion||Scorpion italien|Italienischer Skorpion||Italiaanse schorpioen
4564982|Cornu aspersum|(O.F.Müller, 1774)|Gastropoda|Stylommatophora|Helicidae|LC|3-11|12|garden|Garden Snail|Caracol común|Petit-gris|Gefleckte Weinbergschnecke|Caracoleta|Segrijnslak
2294258|Cepaea nemoralis|(Linnaeus, 1758)|Gastropoda|Stylommatophora|Helicidae|LC|4-10|4|woodland|Grove Snail||Escargot des haies|Hain-Bänderschnecke||Gewone tuinslak
3117424|Bellis perennis|L.|Magnoliopsida|Asterales|Asteraceae|NE|2-6|36|garden|Common Daisy|Margarita común|Pâquerette|Gänseblümchen|Bonina|Madeliefje
2888439|Papaver rhoeas|L.|Magnoliopsida|Ranunculales|Papaveraceae|NE|4-7|34|meadow|Common Poppy|Amapola|Coquelicot|Klatschmohn|Papoila|Grote klaproos
5392252|Cichorium intybus|L.|Magnoliopsida|Asterales|Asteraceae|NE|6-10|14|meadow|Chicory|Achicoria|Chicorée sauvage|Gemeine Wegwarte|Chicória|Wilde cichorei
5394163|Taraxacum officinale|Weber ex F.H.Wigg.|Magnoliopsida|Asterales|Asteraceae|NE|3-10|16|garden|Common Dandelion|Diente de león|Pissenlit|Löwenzahn|Dente-de-leão|Paardenbloem
3152364|Malva sylvestris|L.|Magnoliopsida|Malvales|Malvaceae|NE|5-9|12|meadow|Common Mallow|Malva común|Grande mauve|Wilde Malve|Malva-silvestre|Groot kaasjeskruid
3002461|Rosa canina|L.|Magnoliopsida|Rosales|Rosaceae|LC|5-7|8|woodland|Dog Rose|Escaramujo|Églantier|Hunds-Rose|Roseira-brava|Hondsroos
3029817|Fragaria vesca|L.|Magnoliopsida|Rosales|Rosaceae|LC|5-8|5|woodland|Wild Strawberry|Fresa silvestre|Fraisier des bois|Wald-Erdbeere|Morangueiro-bravo|Bosaardbei
5358748|Trifolium repens|L.|Magnoliopsida|Fabales|Fabaceae|NE|4-10|12|garden|White Clover|Trébol blanco|Trèfle blanc|Weißklee|Trevo-branco|Witte klaver
5415040|Olea europaea|L.|Magnoliopsida|Lamiales|Oleaceae|DD|1-12|13|meadow|Olive|Olivo|Olivier|Olivenbaum|Oliveira|Olijf
2879098|Quercus ilex|L.|Magnoliopsida|Fagales|Fagaceae|LC|1-12|13|woodland|Holm Oak|Encina|Chêne vert|Steineiche|Azinheira|Steeneik
5333294|Castanea sativa|Mill.|Magnoliopsida|Fagales|Fagaceae|LC|6-11|7|woodland|Sweet Chestnut|Castaño|Châtaignier|Edelkastanie|Castanheiro|Tamme kastanje
3034015|Laurus nobilis|L.|Magnoliopsida|Laurales|Lauraceae|LC|1-12|8|garden|Bay Laurel|Laurel|Laurier noble|Echter Lorbeer|Loureiro|Laurier
8351737|Hedera helix|L.|Magnoliopsida|Apiales|Araliaceae|NE|1-12|10|woodland|Common Ivy|Hiedra común|Lierre grimpant|Gemeiner Efeu|Hera|Klimop
2808330|Anacamptis pyramidalis|(L.) Rich.|Liliopsida|Asparagales|Orchidaceae|NE|4-6|6|meadow|Pyramidal Orchid|Orquídea piramidal|Orchis pyramidal|Pyramiden-Hundswurz|Orquídea-piramidal|Hondskruid
2685484|Abies alba|Mill.|Pinopsida|Pinales|Pinaceae|LC|1-12|4|woodland|Silver Fir|Abeto blanco|Sapin blanc|Weiß-Tanne|Abeto-branco|Gewone zilverspar
8168319|Amanita muscaria|(L.) Lam.|Agaricomycetes|Agaricales|Amanitaceae|NE|9-12|22|woodland|Fly Agaric|Matamoscas|Amanite tue-mouches|Fliegenpilz|Mata-moscas|Vliegenzwam
5954958|Boletus edulis|Bull.|Agaricomycetes|Boletales|Boletaceae|LC|8-11|10|woodland|Penny Bun;Porcini|Boleto|Cèpe de Bordeaux|Gemeiner Steinpilz|Tortulho|Gewoon eekhoorntjesbrood
5240269|Amanita caesarea|(Scop.) Pers.|Agaricomycetes|Agaricales|Amanitaceae|LC|7-10|5|woodland|Caesar's Mushroom|Oronja|Amanite des Césars|Kaiserling|Amanita-dos-césares|Keizeramaniet
8914748|Macrolepiota procera|(Scop.) Singer|Agaricomycetes|Agaricales|Agaricaceae|NE|8-11|9|meadow|Parasol Mushroom|Parasol|Coulemelle|Gemeiner Riesenschirmling|Frade|Grote parasolzwam
2527066|Laccaria amethystina|Cooke|Agaricomycetes|Agaricales|Hydnangiaceae|NE|9-12|6|woodland|Amethyst Deceiver||Laccaire améthyste|Violetter Lacktrichterling||Amethistzwam
2609180|Xanthoria parietina|(L.) Th.Fr.|Lecanoromycetes|Teloschistales|Teloschistaceae|NE|1-12|9|garden|Common Orange Lichen||Parmélie des murailles|Gewöhnliche Gelbflechte||Groot dooiermos
`;
