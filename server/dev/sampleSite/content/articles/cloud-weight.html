<figure>
    <img
        src="/images/cloud-weight.png"
        width="1200"
        height="800"
        alt="A tall white cloud casts its shadow over patchwork fields"
    />
    <figcaption>A fair-weather cumulus, about as heavy as a hundred elephants.</figcaption>
</figure>
<p>
    Choose a small one to start with. You want the kind a child would draw, flat underneath and
    heaped on top, sailing along by itself on a summer afternoon. It looks like the lightest thing
    in the world. We are going to put it on the scales, and we shall not even have to stand up.
</p>
<h2>First, measure the shadow</h2>
<p>
    The sun is so far away that its rays arrive very nearly parallel, which means that around midday
    a cloud’s shadow is about the same size as the cloud. From a hillside you can watch one slide
    over the fields. Note when its front edge touches the church and where its back edge is at that
    moment, then find both on a map. For an ordinary cumulus the answer is often close to a
    kilometre.
</p>
<p>
    Such clouds are roughly as tall as they are wide, so we will call ours a cube one kilometre on
    each side. It is plainly not a cube. But the art of estimating lies in being wrong by amounts
    that do not matter, and a billion cubic metres is a pleasant number to carry.
</p>
<h2>Then, wring it out</h2>
<p>
    A cloud is not made of vapour, which is invisible. It is made of liquid droplets, each a
    fraction of the width of a hair, and there is remarkably little to them. Aircraft that fly
    through fair-weather clouds collect about half a gram of water from each cubic metre. If your
    bedroom were filled with cloud, you could mop up the whole of it and not overflow a tablespoon.
</p>
<p>Multiply the one figure by the other:</p>
<math display="block"
    ><mi>m</mi><mo>=</mo><mi>ρ</mi><mi>V</mi><mo>=</mo><mn>0.5</mn><mo>×</mo
    ><msup><mn>10</mn><mn>9</mn></msup
    ><mspace width="0.2em"></mspace><mtext>grams</mtext></math
>
<p>
    That is five hundred tonnes. It is the weight of a hundred elephants, and it is passing over
    your picnic without a sound.
</p>
<h2>Why it does not fall</h2>
<p>
    It does fall, only very badly. A droplet that small has so much surface for its weight that air
    is like syrup to it, and it sinks at about a centimetre a second. Meanwhile the cloud is sitting
    on top of a column of warm air that is rising a hundred times faster. The droplets are walking
    slowly down an escalator that is going up.
</p>
<p>
    There is a second answer, which I like better. We have weighed the water and forgotten the air.
    A cubic metre of air at that height weighs about a kilogram, so our cube contains a million
    tonnes of it, and the hundred elephants amount to one part in two thousand. Warm that air by a
    fraction of a degree and it expands enough to make up the difference.<sup id="fnref1"
        ><a href="#fn1" role="doc-noteref">1</a></sup
    >
    The cloud floats for the same reason as a ship: taken all together, it is lighter than what it
    has pushed aside.
</p>
<h2>The flat bottom</h2>
<p>
    This also explains the shape. Rising air cools at a steady rate, and at a certain height it
    becomes too cool to keep its moisture hidden. That height is the same for miles around, which is
    why all the clouds on a summer day seem to rest on one sheet of glass. The base of a cloud is
    not really the bottom of anything. It is the place where a tall, invisible fountain starts to
    show.
</p>
<p>
    Nor is it the same cloud from one minute to the next. Droplets form at the base, ride up through
    the middle, and evaporate at the edges. Pick a wisp and keep your eye on it, and it will be gone
    before you have counted sixty. The whole affair seldom lasts half an hour.
</p>
<p>
    So five hundred tonnes of water are lifted a kilometre into the sky, put on display, and taken
    away again, by nothing more than sunshine on a ploughed field. Then it happens over the next
    field. You may now lie back and resume doing nothing, in the knowledge that you are supervising
    heavy industry.
</p>
<section class="footnotes" role="doc-endnotes">
    <ol>
        <li id="fn1">
            <p>
                Air expands by about one part in three hundred for each degree Celsius, so a sixth
                of a degree will do. It helps that moist air is slightly lighter than dry.
                <a href="#fnref1" role="doc-backlink">↩</a>
            </p>
        </li>
    </ol>
</section>
