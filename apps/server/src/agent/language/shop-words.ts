// Everyday words of retail, folded and in the singular. A row is one meaning, in English, French,
// Spanish, German, Italian and Portuguese. "_" is a space, and "*" marks a word that means
// something else in another language, so that it counts only in a question in its own.

export const THINGS = `
tshirt t_shirt tee tee_shirt teeshirt | | camiseta playera remera | | maglietta |
shirt button_down button_up | chemise | camisa | hemd | camicia | camisa
sweater jumper pullover knitwear | *pull chandail | *jersey sueter | pulli | maglione | camisola
hoodie hoody sweatshirt pullover_hoodie | sweat_a_capuche *sweat | sudadera sudadera_con_capucha | kapuzenpullover kapuzenpulli | felpa felpa_con_cappuccio | moletom
cardigan cardi | gilet | rebeca | strickjacke | |
jacket coat | veste manteau blouson | chaqueta abrigo cazadora | jacke *mantel | giacca cappotto giubbotto | jaqueta casaco
trouser pant | pantalon | pantalon | *hose | pantalone | calca
shorts | | | | pantaloncini | calcoes
jeans | | vaquero | | |
dress | *robe | vestido | kleid | vestito | vestido
skirt | jupe | falda | *rock | *gonna | saia
sock | chaussette | calcetin | socke | calzino | meia
scarf scarves | echarpe foulard | bufanda | schal | sciarpa | cachecol
glove | gant | guante | handschuh | guanto | luva
hat headwear | chapeau | sombrero | *hut | cappello | chapeu
cap baseball_cap baseball_hat | casquette | gorra | kappe | cappellino | *bone
beanie toque woolly_hat wooly_hat winter_hat knit_hat | *bonnet | gorro | mutze | berretto | gorro touca
belt | ceinture | cinturon | gurtel | cintura | cinto
shoe footwear | chaussure | zapato | schuh | scarpa | sapato
boot | botte bottine | bota | stiefel | stivale scarpone | bota
sneaker trainer | *basket | zapatilla | turnschuh | | sapatilha
sandal | sandale | sandalia | sandale | sandalo | sandalia
sunglasses shades sunnies sun_glasses | lunettes_de_soleil | gafas_de_sol lentes_de_sol | sonnenbrille | occhiali_da_sole | oculos_de_sol
bag | sac | bolso bolsa | tasche | borsa | bolsa saco
backpack rucksack daypack knapsack back_pack bookbag book_bag day_pack | sac_a_dos | mochila | rucksack rucksacke | zaino | mochila
wallet | portefeuille | cartera billetera | geldborse | portafoglio | carteira
umbrella | parapluie | paraguas | regenschirm | ombrello | guarda_chuva
clothes clothing apparel | vetement | ropa | kleidung | abbigliamento | roupa
jewellery jewelry jewelery | bijou | joya | schmuck | gioiello | joia
necklace | collier | *collar | halskette kette | collana | colar
choker | ras_de_cou | gargantilla | | girocollo | gargantilha
pendant | pendentif | colgante | anhanger | ciondolo | pingente
bracelet wristband | bracelet | pulsera | armband armbander | bracciale braccialetto | pulseira
bangle | jonc | brazalete | armreif | |
earring ear_ring | boucle_d_oreille boucle | pendiente arete | ohrring | orecchino | brinco
ring | bague | anillo | ring | anello | anel
watch | *montre | reloj | uhr armbanduhr | orologio | relogio
laptop lap_top notebook_computer laptop_computer | ordinateur_portable pc_portable | portatil ordenador_portatil | *notebook | portatile | *notebook portatil
computer pc | ordinateur | ordenador computadora | rechner | | computador
phone smartphone cellphone | telephone | movil telefono celular | *handy | cellulare telefono | telemovel celular
tablet | tablette | tableta | | |
earphone earbud headphone ear_bud head_phone ear_phone in_ear | ecouteur casque | auricular audifono | kopfhorer ohrhorer | cuffia auricolare | fone fone_de_ouvido auscultador
speaker | enceinte | altavoz | lautsprecher | altoparlante |
player | lecteur baladeur | reproductor | spieler | lettore | leitor
charger power_adapter power_supply power_brick charging_brick wall_plug wall_charger | chargeur | cargador | ladegerat netzteil | caricatore caricabatterie | carregador
cable cord lead charging_cable | cable | cable | kabel | cavo | cabo
battery batteries | batterie | bateria | akku | batteria | bateria
mouse mice computer_mouse pc_mouse | souris | raton | maus | | rato
keyboard | clavier | teclado | tastatur | tastiera | teclado
screen display | ecran | pantalla | bildschirm | schermo | tela ecra
camera | appareil_photo | camara | kamera | fotocamera |
case cover | etui coque housse | funda | hulle | custodia | capa
mug cup | tasse | taza | tasse becher | tazza | caneca
bottle | bouteille gourde | botella | flasche | bottiglia borraccia | garrafa
kettle | bouilloire | hervidor | wasserkocher | bollitore | chaleira
teapot | theiere | tetera | teekanne | teiera |
knife knives | couteau | cuchillo | messer | coltello | faca
lamp | lampe | lampara | lampe | lampada | candeeiro
torch flashlight | lampe_de_poche | linterna | taschenlampe | torcia | lanterna
headlamp headtorch head_torch head_light head_lamp headlight | lampe_frontale | linterna_frontal | stirnlampe | lampada_frontale torcia_frontale | lanterna_de_cabeca
candle | bougie | vela | kerze | candela | vela
chair | *chaise | silla | stuhl | sedia | cadeira
stool | tabouret | taburete | hocker | sgabello | banquinho
sofa couch settee | canape | | | divano |
cushion pillow | coussin | cojin | kissen | cuscino | almofada
blanket | couverture | manta | decke | coperta | cobertor
towel | serviette | toalla | handtuch | asciugamano | toalha
rug carpet | tapis | alfombra | teppich | tappeto | tapete
tent | tente | tienda_de_campana | zelt | tenda | barraca
soap | savon | jabon | seife | sapone | sabonete sabao
perfume fragrance | parfum | | parfum | profumo |
notebook notepad journal note_book note_pad jotter | carnet cahier | cuaderno libreta | notizbuch notizbucher | quaderno taccuino | caderno
pen | stylo | boligrafo | kugelschreiber | penna | caneta
book | livre | libro | buch | libro | livro
poster | affiche | cartel | plakat | | cartaz
flag banner pennant | drapeau | bandera | fahne | bandiera | bandeira
box | boite | caja | schachtel | scatola | caixa
mirror | miroir | espejo | spiegel | specchio | espelho
vase | vase | jarron florero | vase | vaso | jarra
bike bicycle | velo | bicicleta | fahrrad | bicicletta | bicicleta
shampoo | shampoing | champu | | | champo
tea | | | | | cha
toy | jouet | juguete | spielzeug | giocattolo | brinquedo
stud | puce clou | | ohrstecker stecker | |
hoop | creole | aro | creole | cerchio | argola
anklet | | tobillera | fusskette | cavigliera | tornozeleira
brooch | broche | broche | brosche | spilla | broche
polo golf_shirt | | | poloshirt polohemd | |
vest waistcoat | | chaleco | weste | | colete
slipper | chausson pantoufle | pantufla | hausschuh | pantofola | chinelo
pyjama pajama | pyjama | pijama | schlafanzug | pigiama | pijama
swimsuit swimwear | maillot_de_bain | banador | badeanzug | costume_da_bagno | fato_de_banho
suitcase luggage | valise | maleta | koffer | valigia |
lunchbox lunch_box lunch_bag | sac_repas sac_a_lunch | fiambrera | brotdose | portapranzo | lancheira
table | table | mesa | tisch | tavolo | mesa
printer | imprimante | impresora | drucker | stampante | impressora
album lp | | disco | | disco | disco
decor decoration deco wall_art wall_hanging | decoration | decoracion | deko dekoration | decorazione | decoracao
accessory accessories | accessoire | accesorio | zubehor | accessorio | acessorio
stationery stationary | papeterie | papeleria | schreibwaren | cancelleria | papelaria
coffee | cafe | cafe | kaffee | caffe | cafe`;

export const QUALITIES = `
black | noir | negro | schwarz | nero | preto
white | blanc blanche | blanco | weiss | bianco | branco
grey gray | gris | gris | grau | grigio | cinza cinzento
red | rouge | rojo | *rot | rosso | vermelho
blue | bleu | azul | blau | blu | azul
navy navy_blue dark_blue | bleu_marine | azul_marino | dunkelblau | | azul_marinho
green | vert | verde | grun | verde | verde
yellow | jaune | amarillo | gelb | giallo | amarelo
orange | | naranja | | arancione | laranja
brown | marron | marron | braun | marrone | castanho marrom
pink | *rose | rosa | rosa | rosa | rosa
purple violet | violet violette | morado | lila | *viola | roxo
khaki | kaki | caqui | | |
beige | | | | |
gold golden | dore en_or | oro dorado | gold golden | oro dorato | ouro dourado
silver | argent argente | plata plateado | silber silbern | argento | prata
steel stainless_steel stainless | acier | acero | stahl edelstahl | acciaio | aco
leather | cuir | cuero piel | leder | pelle cuoio | couro
wool woollen woolen woolly wooly lambswool | laine | lana | wolle woll | lana |
cotton | coton | algodon | baumwolle | cotone | algodao
linen | *lin | lino | leinen | lino | linho
silk | soie | seda | seide | seta | seda
velvet | velours | terciopelo | samt | velluto | veludo
wood wooden | bois | madera | holz | legno | madeira
pearl | perle | perla | perle | perla | perola
diamond | diamant | diamante | diamant | diamante | diamante
gemstone gem crystal | pierre | piedra | edelstein | pietra | pedra
men mens man male guy gent | homme | hombre | herren | uomo | homem masculino
women womens woman female lady ladies | femme | mujer | damen | donna | mulher feminino
kid child children childrens toddler | enfant | nino | kinder | bambino | crianca
baby babies | bebe | bebe | | neonato | bebe
dog puppy | chien | perro | hund | *cane | cachorro
cat kitten | *chat | gato | katze | gatto | gato
small s | | | | |
medium m | | | | |
large l | | | | |
xl extra_large | | | | |
xxl 2xl | | | | |
long | longue | largo | lang | lungo | comprido longo
sleeve | manche | manga | armel | manica | manga
zip zipper zipped zippered zip_up | fermeture_eclair | cremallera | reissverschluss | cerniera | ziper fecho
wireless cordless bluetooth | sans_fil | inalambrico | kabellos | senza_fili | sem_fio
waterproof rainproof water_proof water_resistant | impermeable etanche | impermeable | wasserdicht | impermeabile | impermeavel
rechargeable rechargable charged | | recargable | aufladbar | ricaricabile | recarregavel
warm | chaud | calido | warm | caldo | quente
light lightweight | leger | ligero | leicht | leggero | leve
thin slim slender ultrathin | mince | delgado fino | dunn | sottile | fino
folding foldable fold collapsible | pliant pliable | plegable | klappbar | pieghevole | dobravel
insulated thermal thermos vacuum | isotherme | termico | isoliert | termico | termico
quiet silent | silencieux | silencioso | leise | silenzioso | silencioso
logo crest emblem badge branding | | escudo | wappen | stemma |
music | musique | musica | musik | musica | musica
star | etoile | estrella | stern | stella | estrela
moon | lune | luna | mond | luna | lua
heart | coeur | corazon | herz | cuore | coracao
flower floral | fleur | flor | blume | fiore | flor
bird | oiseau | pajaro | vogel | uccello | passaro
striped stripy | raye | rayado | gestreift | | listrado
wired corded wire | filaire avec_fil | con_cable | kabelgebunden mit_kabel | con_filo cablato | com_fio
braided woven | tresse | trenzado | geflochten | intrecciato | trancado
knit knitted | tricot maille | punto | strick gestrickt | | malha trico
quilted puffer puffy padded | matelasse doudoune | acolchado | stepp gesteppt | trapuntato | acolchoado
printed print graphic | imprime | estampado | bedruckt | stampato | estampado
embroidered embroidery stitched | brode | bordado | bestickt | ricamato | bordado
squared grid graph gridded | quadrille | cuadriculado | kariert | a_quadretti | quadriculado
polarised polarized | polarise | polarizado | polarisiert | polarizzato | polarizado
touchscreen touch_screen | tactile ecran_tactile | tactil pantalla_tactil | | | tatil
crewneck crew_neck round_neck | col_rond | cuello_redondo | rundhals | | gola_redonda
vneck v_neck | col_v col_en_v | cuello_de_pico cuello_en_v cuello_v | v_ausschnitt | scollo_a_v | gola_v decote_em_v
hood hooded | capuche | capucha | kapuze | cappuccio | capuz
pocket | poche | bolsillo | | tasca |
canvas | toile | lona | segeltuch | | lona
recycled | recycle | reciclado | recycelt | riciclato | reciclado
bead beaded | | cuenta abalorio | | perlina | missanga
charm | breloque | dije | | | berloque
amethyst | amethyste | amatista | | ametista | ametista
turquoise teal | | turquesa | turkis | turchese | turquesa
ruby | rubis | rubi | rubin | rubino | rubi
emerald | emeraude | esmeralda | smaragd | smeraldo | esmeralda
feather | plume | pluma | feder | piuma | pena
leaf leaves | feuille | hoja | blatt | foglia | folha
butterfly | papillon | mariposa | schmetterling | farfalla | borboleta
fox | renard | zorro | fuchs | volpe | raposa
boat sailboat | bateau | barco | schiff | barca | barco
live | en_direct | en_vivo en_directo | | dal_vivo | ao_vivo
litre liter | litre | litro | liter | litro | litro
metre meter | metre | metro | meter | metro | metro
inch | pouce | pulgada | zoll | pollice | polegada
hour | heure | hora | stunde | *ora | hora
organic | bio | ecologico | bio | biologico | organico`;

/** What else will do for a word, though not the other way round: a cap is a hat. */
export const WILL_DO = `
hat: cap beanie
shoe: boot sneaker sandal
bag pack: backpack
top: shirt tshirt sweater hoodie
sweater: cardigan
jewellery: necklace bracelet earring ring
chain pendant: necklace
necklace: choker
bracelet: bangle
computer: laptop
lamp torch light: headlamp lamp torch
chair seat sit: stool chair seat
record recording: album
mp3: music
rain rainy wet weatherproof: waterproof
small little dainty: tiny mini small
light: thin
material fabric: cotton wool linen silk velvet leather canvas polyester nylon felt wood oak steel brass silver gold glass stone
blue: navy turquoise indigo cobalt denim
green: moss olive sage forest emerald mint
grey: charcoal slate
brown: tan chocolate camel
red: burgundy maroon crimson
purple: lilac lavender
beige: khaki sand cream
dark: black navy charcoal
metal: gold silver steel brass copper titanium
wood: oak pine walnut beech bamboo teak
clothes: shirt tshirt sweater hoodie jacket dress trouser
cold chilly: warm cold
wool: merino cashmere
digital: download
storage memory: gb tb
big size capacity: litre liter inch cm
long length: cm mm inch hour metre m
metre: m
litre: l
sizes: s m l xl
karat carat: k
rock: stone
concert: live
crewneck: crew
l: litre
watt wattage: w
gig gigabyte: gb
battery: hour
song track: song
bright brightness: lumen
warm: hot insulated wool fleece quilted hoodie
hot: insulated
compartment pocket: sleeve pocket
collar collared: polo
stretch stretchy: elastic
dangly dangling: drop
block blocking: cancelling isolating
animal: bird fox cat dog butterfly owl bear horse
knit: wool ribbed
outerwear: jacket
format: download vinyl cd
volume: litre
stone: gemstone
shirt: tshirt
wash: soap
drink: mug bottle
write jot: notebook pen
play: player
hang wall decorate: decor poster flag
head: hat cap beanie headlamp
lunch sandwich sandwiches: lunchbox
wrist: bracelet
neck: necklace scarf
feet: shoe boot sock
eyes sun: sunglasses cap
listen: earphone speaker player
charge: charger
husband boyfriend bf dad father brother grandad grandpa uncle him hubby mari pere frere copain marido esposo novio padre hermano mann vater bruder marito fratello namorado pai irmao: men
wife girlfriend gf mum mom mother sister grandma aunt her nan niece maman mere soeur copine esposa novia madre hermana frau mutter schwester moglie sorella mamma namorada mae irma: women`;
