/** Latin American and United States usage. The format is described in `rules.ts`. */
export const SPANISH_RULES = `
# Fittings and pipe
codo, codillo => elbow
te => tee
ye, yee, i griega => wye
cople, acople, acoplamiento, copla, manguito, cupla => coupling
union, empalme, junta, conector ~> coupling
tuerca union, union universal, nudo => union
adaptador => adapter
conector, conexion ~> connector, adapter
macho, rosca exterior, cuerda exterior => male
hembra, rosca interior, cuerda interior => female
rosca, roscado, roscada ~> threaded, mpt, fpt
reduccion, reductor, reductora, reducido => reducer, reducing
buje => bushing
niple, neplo => nipple
tapon, tapa, capuchon, cachucha ~> cap, plug
brida => flange
cruz => cross
tubo, tuberia, cano, caneria, pipa => pipe, tubing
manguera => hose, supply line, tubing
manguera de gas, flexible de gas, linea de gas => gas connector
alimentador, chicote, coflex, tubo de abasto, linea de suministro, manguera de agua, latiguillo => supply line
anillo, aro, argolla, arillo => ring
abrazadera, grapa, soporte, grampa => strap, clamp, hanger
sanitario, sanitaria => sanitary, toilet, dwv
registro, tapon de limpieza, tapon de registro, boca de limpieza => cleanout
drenaje, desague => drain, dwv
trampa, sifon, cespol => trap
cople de hule, cople de goma, union de goma, acople de goma => fernco
sin campana => no hub
rapido, rapida, conexion rapida ~> push fit
a presion ~> push fit, press
prensado, prensar => press
dielectrico, dielectrica => dielectric
soldable, soldar ~> copper, sweat

# Materials, colours and shapes
cobre => copper
bronce, laton => brass, bronze
hierro, fierro => iron
acero => steel
inoxidable => stainless
galvanizado, galvanizada => galvanized
aluminio => aluminum
plastico => plastic, pvc
hule, goma, caucho => rubber
cromo, cromado, cromada => chrome
trenzado, trenzada => braided
negro, negra => black
blanco, blanca => white
rojo, roja => red
azul, azules => blue
verde => green
amarillo, amarilla => yellow
naranja, anaranjado, anaranjada => orange
gris => gray
transparente, claro => clear
recto, recta, derecho => straight
angular, angulo, escuadra => angle
cuadrado, cuadrada => square
redondo, redonda => round
largo, larga => long
corto, corta => short
ajustable => adjustable
doble => double, dual, 2 pole
sencillo, sencilla, simple => single, 1 pole, capacitor -dual
media, medio => 1/2
calibre => awg, gauge

# Valves and fixtures
valvula => valve
llave ~> valve, faucet, stop -coupling, bibb, wrench
bola, esfera, esferica => ball
compuerta => gate
llave de paso, llave de corte, valvula de paso, valvula de cierre, llave de cierre, valvula de corte => stop -coupling, shutoff
llave de paso, llave de corte, valvula de paso, valvula de cierre ~> ball valve, gate valve
llave angular, llave de angulo, llave de escuadra, valvula angular, llave de control => angle stop
llave de manguera, llave de jardin, llave de nariz, llave de chorro, grifo exterior, llave de patio, grifo de jardin, llave de afuera => hose bibb
valvula de retencion, valvula check, antirretorno => check valve
regulador, reguladora, regulador de presion, reductor de presion, reductora de presion => pressure reducing, regulator
alivio, valvula de seguridad => relief, relief valve
presion => pressure
grifo, canilla, mezcladora, monomando, pluma => faucet
lavabo, lavamanos, fregadero, tarja, lavaplatos => sink, faucet, lavatory
regadera, ducha => shower
tina, banera => tub
inodoro, excusado, escusado, retrete, taza, poceta, taza de bano => toilet
bano ~> toilet, bathroom
cera => wax
cuello de cera, sello de cera, empaque de cera, junta de cera, dona => wax ring
sapo, sapito, pera, rana, aleta, chapaleta, valvula de descarga => flapper
flotador, flotante, boya => float, fill valve
llenado, valvula de entrada, valvula de admision => fill, fill valve
palanca, manija, manivela, maneral, manilla, manecilla => lever, handle
tanque, deposito => tank
coladera, colador, canasta, canastilla, contracanasta, cedazo => strainer
triturador, trituradora, triturador de basura, triturador de comida, moledor => disposal
basura => garbage
cartucho => cartridge
empaque, empaquetadura, junta, sello => gasket, seal, washer
calentador, calenton, boiler, calefon, termotanque, calentador de agua => water heater, heater
agua => water
resistencia, elemento => element
termopar, termocupla, termocople => thermocouple
anodo, anodo de sacrificio, varilla de sacrificio, barra de magnesio => anode
varilla, barra => rod
termico, termica => thermal
bomba, pompa => pump
sumidero, achique => sump
piloto => pilot

# Heating and cooling
aire => air
aire acondicionado, clima => ac
calefaccion, calefactor, horno, caldera ~> furnace, boiler
calor => heat
termostato => thermostat
programable => programmable
no programable => nonprogrammable
inteligente, inalambrico => smart, wi fi, wireless
condensador => capacitor, condenser
condensadora => condenser
capacitador => capacitor
marcha, trabajo ~> run
arranque, arrancador, kit de arranque => start, hard start
duro ~> hard
contactora, contator => contactor
rele, relevador, relevo => relay
retardo, retardado, retardador, temporizador => time delay
secuenciador => sequencer
transformador => transformer
bobina, serpentin => coil
tarjeta, placa de control => board
compresor => compressor
evaporador => evaporator
ventilador, abanico => fan
soplador, turbina => blower
aspa, helice => blade
banda, correa, faja => belt
polea => pulley
filtro => filter
filtro de aire => air filter
plisado => pleated
secador, deshidratador, secante => drier
linea => line
liquido => liquid
succion => suction
refrigerante => refrigerant
refrigeracion => acr, refrigeration
aislamiento, aislante, aislacion, forro, espuma => insulation
condensado, condensacion => condensate
neutralizador => neutralizer
flama, llama => flame
encendedor, ignitor, encendido, bujia, chispero => igniter
superficie caliente => hot surface
limite => limit
presostato => pressure switch
ducto, conducto => duct
collarin, cuello => collar
rejilla, difusor, ventila => register, grille
piso, suelo => floor
techo => ceiling, roof
pared => wall

# Electrical
alambre, cableado => wire, cable
cordon => cord
tierra => ground
interruptor => switch, breaker
apagador, suiche, switche, interruptor de luz => toggle switch, switch
pastilla, disyuntor, breque, breiker, termomagnetico, interruptor termico, interruptor de circuito, flipon, brequer => breaker
polo => pole
via => way
fusible => fuse
cuchilla, navaja ~> blade, disconnect
desconectador, desconector, desconexion, seccionador => disconnect
sin fusible => nonfused
con fusible ~> fused
tomacorriente, enchufe, contacto, toma, receptaculo, toma de corriente => receptacle
falla a tierra => gfci
placa, tapa, cubierta, tapadera => plate, cover
ciega, ciego => blank
caja, chalupa, cajetin => box
intemperie, impermeable => weatherproof
capuchon, conector de cable, conector de alambre, tuerca de cable, tuerca para alambre, gorrito => wire connector
tablero, centro de carga => load center
foco, bombilla, bombillo => bulb
luz => light
latigo => whip
hermetico, licuatite => liquid tight
pila, bateria => battery

# Consumables
cinta => tape
cinta de aislar, cinta aislante => electrical tape
pegamento, pega, cemento, cola => cement
silicon, silicona => silicone
sellador, sellante, calafateo => sealant, caulk
masilla => putty
soldadura, estano => solder
fundente, pasta => flux
lija => sand cloth, sandpaper
tornillo, pija => screw
perno => bolt
tuerca => nut
arandela, rondana, huacha => washer
clavo => nail
taquete, ancla, tarugo => anchor
cincho, amarre => cable tie
guante => glove
`;
